import { en } from "./locales/en";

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
  readonly resources: Translation<typeof en>;
}

/** The first entry is the fallback. A new language needs one directory in `locales/` and one entry. */
export const LANGUAGES = [
  {
    code: "en",
    nativeName: "English",
    defaultLocaleTag: "en-GB",
    resources: en,
  },
] as const satisfies readonly LanguageDefinition[];

export type LanguageCode = (typeof LANGUAGES)[number]["code"];
