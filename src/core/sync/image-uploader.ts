import { createStore, type StoreApi } from "zustand/vanilla";

import { parseRefusal } from "../api/error-responses";
import type { Refusal, UploadEntry } from "../queue/queue-entry";
import { refuseEntry } from "../queue/refusals";
import { getParentId } from "../records/record-set";
import type { PatientImage } from "../records/record-types";
import { createRetryTimer } from "./retry-timer";
import type { SyncContext } from "./sync-context";
import { createTaskRunner, type TaskRunner } from "./task-runner";

/** Uploads beside the sync loop, so that a slow image never delays an edit. */
interface ImageUploader extends TaskRunner {
  /** The ids of the images whose last upload attempt failed. */
  readonly failedIdsStore: StoreApi<readonly string[]>;
  resetBackoff(): void;
}

interface ImageUploaderOptions {
  canConnect(): boolean;
  requestSync(): void;
}

/** Resolves null when the server has stored the image. Rejects when the upload should be retried. */
async function uploadImage(
  { api, imageFiles, fileStorage }: SyncContext,
  image: PatientImage,
): Promise<Refusal | null> {
  const location = imageFiles.getLocation(image, "full");
  if (!(await fileStorage.hasFile(location)))
    return { reason: "file-missing", detail: null };
  const formData = new FormData();
  formData.append("id", image.id);
  formData.append("patientId", image.patientId);
  if (image.sessionId !== null) formData.append("sessionId", image.sessionId);
  formData.append("takenAt", image.takenAt);
  await fileStorage.appendFilePart(formData, {
    fieldName: "file",
    location,
    mimeType: "image/jpeg",
  });
  try {
    await api.uploadImage(formData);
    return null;
  } catch (error) {
    const { status, detail } = parseRefusal(error);
    return { reason: status === 410 ? "deleted" : "invalid", detail };
  }
}

export function createImageUploader(
  context: SyncContext,
  { canConnect, requestSync }: ImageUploaderOptions,
): ImageUploader {
  const { queue, records } = context;
  const failedIdsStore = createStore<readonly string[]>(() => []);
  /** The entries that wait for a pull to confirm them, or for the retry timer. */
  const attemptedEntryIds = new Set<string>();
  const retryTimer = createRetryTimer(() => {
    attemptedEntryIds.clear();
    requestSync();
  });

  function findNextUpload(): UploadEntry | undefined {
    const { uploads, writes } = queue.store.getState();
    return uploads.find(
      ({ id, row }) =>
        !attemptedEntryIds.has(id) &&
        !writes.some(({ recordId }) => recordId === getParentId(row)),
    );
  }

  function setFailed(imageId: string, hasFailed: boolean): void {
    const otherIds = failedIdsStore.getState().filter((id) => id !== imageId);
    failedIdsStore.setState(
      hasFailed ? [...otherIds, imageId] : otherIds,
      true,
    );
  }

  async function moveToReview(
    { id, scope }: UploadEntry,
    refusal: Refusal,
  ): Promise<void> {
    await records.loadScopes([scope]);
    records.updateQueue([scope], (lists) => {
      // The user may have edited or deleted the image during the request.
      const entry = lists.uploads.find((upload) => upload.id === id);
      return entry ? refuseEntry(lists, entry, refusal) : lists;
    });
  }

  async function attemptUpload(entry: UploadEntry): Promise<void> {
    try {
      const refusal = await uploadImage(context, entry.row);
      if (refusal === null) requestSync();
      else await moveToReview(entry, refusal);
      setFailed(entry.recordId, false);
    } catch {
      // The entry stays queued, and its thumbnail shows the failure.
      setFailed(entry.recordId, true);
    }
    attemptedEntryIds.add(entry.id);
  }

  function resetBackoff(): void {
    attemptedEntryIds.clear();
    retryTimer.resetBackoff();
  }

  async function uploadPendingImages(): Promise<void> {
    for (
      let entry = findNextUpload();
      entry && canConnect();
      entry = findNextUpload()
    ) {
      await attemptUpload(entry);
    }
    if (canConnect() && queue.store.getState().uploads.length > 0)
      retryTimer.scheduleRetry();
    else resetBackoff();
  }

  return {
    ...createTaskRunner(uploadPendingImages),
    failedIdsStore,
    resetBackoff,
  };
}
