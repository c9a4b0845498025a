/** Where the preview keeps the app's data in the browser. */
export const STORAGE_NAMES = {
  valueDatabase: "aplomb-values",
  fileDatabase: "aplomb-files",
  objectStore: "entries",
  tokenKey: "aplomb-token",
} as const;
