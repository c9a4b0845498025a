import type { RecordActions } from "../records/record-actions";
import { EMPTY_VALUES } from "../records/empty-values";
import { createRecordId } from "../records/record-ids";
import type { RecordStore } from "../records/record-store";
import type { PatientImage } from "../records/record-types";
import type { RecordWriter } from "../records/record-writer";
import {
  buildDeletion,
  buildUpdate,
  type RecordWrite,
} from "../records/record-writes";
import type { Clock } from "../services/device-services";
import type { SaveResult } from "../storage/persisted-store";
import type { ImageFiles } from "./image-files";
import {
  getImageId,
  getStorageKey,
  type ImageReference,
  type ImageVariant,
} from "./image-locations";

export interface ImageImport {
  readonly sourceUri: string;
  readonly patientId: string;
  /** Null for an image of the patient as a whole. */
  readonly sessionId: string | null;
}

export type ImportResult =
  | {
      readonly status: "imported";
      readonly image: PatientImage;
      readonly saveResult: SaveResult;
    }
  /** The source is corrupt or the disk is full. Nothing has changed. */
  | { readonly status: "failed" };

export interface ImageActions {
  /** Resizes the image, shows it and queues its upload. The caller deletes `sourceUri`. */
  importImage(request: ImageImport): Promise<ImportResult>;
  /** Imports the patient's photo and deletes the previous one. */
  setPatientPhoto(patientId: string, sourceUri: string): Promise<ImportResult>;
  removePatientPhoto(patientId: string): Promise<SaveResult>;
  /** Downloads the image if it is not on the device. Resolves null when that fails. */
  loadImageUri(
    image: ImageReference,
    variant: ImageVariant,
    signal?: AbortSignal,
  ): Promise<string | null>;
}

interface ImageActionsOptions {
  readonly imageFiles: ImageFiles;
  readonly records: RecordStore;
  readonly writer: RecordWriter;
  readonly clock: Clock;
  readonly saveRecords: RecordActions["saveRecords"];
}

export function createImageActions({
  imageFiles,
  records,
  writer,
  clock,
  saveRecords,
}: ImageActionsOptions): ImageActions {
  function buildPhotoWrites(
    patientId: string,
    photoKey: string | null,
  ): RecordWrite[] {
    const previousKey = records.indexStore
      .getState()
      .find(({ id }) => id === patientId)?.photoKey;
    const update = buildUpdate(
      { collection: "patients", id: patientId },
      { photoKey },
    );
    return previousKey
      ? [
          update,
          buildDeletion({
            collection: "images",
            patientId,
            id: getImageId(previousKey),
          }),
        ]
      : [update];
  }

  async function importImage(
    { sourceUri, patientId, sessionId }: ImageImport,
    buildWrites: (image: PatientImage) => RecordWrite[],
  ): Promise<ImportResult> {
    const reference = { id: createRecordId(), patientId };
    try {
      await records.loadScopes([patientId]);
      const { image, save } = await imageFiles.importFiles(
        sourceUri,
        reference,
        (size) => {
          const image: PatientImage = {
            ...reference,
            ...EMPTY_VALUES.images,
            sessionId,
            storageKey: getStorageKey(reference.id),
            width: size.width,
            height: size.height,
            takenAt: clock.getCurrentTime().toISOString(),
          };
          writer.queueUpload(image);
          return { image, save: saveRecords(buildWrites(image)) };
        },
      );
      return { status: "imported", image, saveResult: await save };
    } catch {
      // The caller reports the result. The error may name the user's file.
      return { status: "failed" };
    }
  }

  return {
    importImage: (request) => importImage(request, () => []),
    setPatientPhoto: (patientId, sourceUri) =>
      importImage({ sourceUri, patientId, sessionId: null }, (image) =>
        buildPhotoWrites(patientId, image.storageKey),
      ),
    removePatientPhoto: (patientId) =>
      saveRecords(buildPhotoWrites(patientId, null)),
    // The caller shows a placeholder or counts the image as missing.
    loadImageUri: (image, variant, signal) =>
      imageFiles.loadUri(image, variant, signal).catch(() => null),
  };
}
