import type { FileLocation } from "../services/storage-services";

export type ImageVariant = "full" | "thumbnail";

export interface ImageReference {
  readonly patientId: string;
  readonly id: string;
}

export function getStorageKey(imageId: string): string {
  return `${imageId}.jpg`;
}

/** `fileName` is a `photoKey`, a `storageKey` or the name of a thumbnail. */
export function getImageId(fileName: string): string {
  return fileName.replace(/\..*$/, "");
}

export function getUserImageDirectory(userId: string): FileLocation {
  return { root: "documents", path: `images/${userId}` };
}

export function joinPath(directory: FileLocation, name: string): FileLocation {
  return { root: directory.root, path: `${directory.path}/${name}` };
}

export function getPatientImageDirectory(
  userId: string,
  patientId: string,
): FileLocation {
  return joinPath(getUserImageDirectory(userId), patientId);
}

export function getImageLocation(
  userId: string,
  { patientId, id }: ImageReference,
  variant: ImageVariant,
): FileLocation {
  return joinPath(
    getPatientImageDirectory(userId, patientId),
    variant === "full" ? getStorageKey(id) : `${id}.thumbnail.jpg`,
  );
}
