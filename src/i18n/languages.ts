import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { it } from "./locales/it";
import { ptBR } from "./locales/pt-BR";

/** The keys of `Source`, with any text as their values. */
type Translation<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

interface LanguageDefinition {
  readonly code: string;
  readonly nativeName: string;
  /** Formats dates and numbers when the device lists no region for this language. */
  readonly defaultLocaleTag: string;
  /** Metro's inline requires evaluate a language's modules on the first call. */
  readonly loadResources: () => Translation<typeof en>;
}

/** A device without a supported language gets the first entry. */
export const LANGUAGES = [
  {
    code: "en",
    nativeName: "English",
    defaultLocaleTag: "en-GB",
    loadResources: () => en,
  },
  {
    code: "es",
    nativeName: "Español",
    defaultLocaleTag: "es-ES",
    loadResources: () => es,
  },
  {
    code: "fr",
    nativeName: "Français",
    defaultLocaleTag: "fr-FR",
    loadResources: () => fr,
  },
  {
    code: "it",
    nativeName: "Italiano",
    defaultLocaleTag: "it-IT",
    loadResources: () => it,
  },
  {
    code: "pt-BR",
    nativeName: "Português",
    defaultLocaleTag: "pt-BR",
    loadResources: () => ptBR,
  },
] as const satisfies readonly LanguageDefinition[];

export type LanguageCode = (typeof LANGUAGES)[number]["code"];
