import type { FileLocation } from "./storage-services";

export type ImageSource = "camera" | "gallery";

export interface Permissions {
  requestAccess(source: ImageSource): Promise<"granted" | "denied">;
  openSystemSettings(): Promise<void>;
}

export interface PickImagesRequest {
  readonly source: ImageSource;
  readonly allowsMultiple: boolean;
}

export type PickImagesResult =
  | {
      readonly status: "picked";
      readonly uris: readonly string[];
      /** Selected images that have no file, such as iCloud photos that did not load. */
      readonly unavailableCount: number;
    }
  | { readonly status: "cancelled" }
  | { readonly status: "denied" }
  | { readonly status: "failed" };

export interface ImagePicker {
  pickImages(request: PickImagesRequest): Promise<PickImagesResult>;
  /** Deletes the full-size temporary copies that `pickImages` made. */
  deleteTemporaryImages(uris: readonly string[]): Promise<void>;
}

export interface ResizeImageRequest {
  readonly sourceUri: string;
  readonly destination: FileLocation;
  readonly maxEdgePx: number;
  /** An integer from 0 to 100. */
  readonly qualityPercent: number;
}

export interface ImageSize {
  readonly width: number;
  readonly height: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata, and never enlarges. Rejects when
   * the source is corrupt or the disk is full.
   */
  resizeImage(request: ResizeImageRequest): Promise<ImageSize>;
}
