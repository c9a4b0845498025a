export interface KeyValueStorage {
  /** Maps each of `keys` to its value, or to null when it is absent. */
  getMany(keys: readonly string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` in one transaction. */
  setMany(entries: Readonly<Record<string, string>>): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Holds the bearer token in the platform's secure store. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/**
 * A file or directory of the app. `path` is relative to `root`, because the
 * absolute location changes with each iOS app update.
 */
export interface FileLocation {
  /** The system may purge `cache`. `documents` is excluded from backups. */
  readonly root: "documents" | "cache";
  readonly path: string;
}

export interface DownloadRequest {
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly destination: FileLocation;
  readonly timeoutMs: number;
}

export interface FilePart {
  readonly fieldName: string;
  readonly location: FileLocation;
  readonly mimeType: string;
}

/** Every service that writes a file creates its parent directories and replaces an existing file. */
export interface FileStorage {
  hasFile(location: FileLocation): Promise<boolean>;
  /** Returns a URI that `Image` and `ImageResizer` accept. */
  getFileUri(location: FileLocation): Promise<string>;
  getFileSizeBytes(location: FileLocation): Promise<number>;
  readBase64(location: FileLocation): Promise<string>;
  /** Returns an empty array when `directory` does not exist. */
  listFileNames(directory: FileLocation): Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing one is no error. */
  deletePath(location: FileLocation): Promise<void>;
  appendFilePart(formData: FormData, part: FilePart): Promise<void>;
  /**
   * Resolves with the HTTP status, and writes `destination` only for 200.
   * Rejects on a network error or timeout.
   */
  downloadFile(request: DownloadRequest): Promise<number>;
}
