import type { KeyValueStorage } from "../core/services/storage-services";
import { type LanguageCode, LANGUAGES } from "./languages";

const STORAGE_KEY = "language-override";

export async function readLanguageOverride(
  storage: KeyValueStorage,
): Promise<LanguageCode | null> {
  try {
    const values = await storage.getMany([STORAGE_KEY]);
    return (
      LANGUAGES.find(({ code }) => code === values[STORAGE_KEY])?.code ?? null
    );
  } catch {
    // The start-up screen reports unreadable storage, and needs a language to do so.
    return null;
  }
}

export function writeLanguageOverride(
  storage: KeyValueStorage,
  language: LanguageCode | null,
): Promise<void> {
  return language === null
    ? storage.removeMany([STORAGE_KEY])
    : storage.setMany({ [STORAGE_KEY]: language });
}
