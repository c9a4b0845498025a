import type {
  SharedFile,
  ShareSheet,
} from "../../src/core/services/document-services";
import type { FakeFileStorage } from "./fake-file-storage";

export interface ReceivedFile extends SharedFile {
  /** The content when it was shared. The app may delete the file afterwards. */
  readonly bytes: Buffer;
}

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: readonly ReceivedFile[];
  setFailing(isFailing: boolean): void;
}

export function receiveFile(
  fileStorage: FakeFileStorage,
  file: SharedFile,
): ReceivedFile {
  const { root } = file.location;
  if (root !== "cache") {
    throw new Error(`location.root must be cache, got ${root}`);
  }
  return { ...file, bytes: fileStorage.readFile(file.location) };
}

export function createFakeShareSheet(
  fileStorage: FakeFileStorage,
): FakeShareSheet {
  const sharedFiles: ReceivedFile[] = [];
  let isUnavailable = false;

  return {
    sharedFiles,
    async shareFile(file) {
      if (isUnavailable) throw new Error("share sheet failed to open");
      sharedFiles.push(receiveFile(fileStorage, file));
    },
    setFailing(isFailing) {
      isUnavailable = isFailing;
    },
  };
}
