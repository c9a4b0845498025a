/** Returns `pt` for `pt-BR`. */
export function getPrimarySubtag(languageTag: string): string {
  return languageTag.replace(/-.*/, "").toLowerCase();
}
