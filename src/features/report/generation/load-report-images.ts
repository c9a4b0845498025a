import { createRecordId } from "../../../core/records/record-ids";
import type { PatientImage } from "../../../core/records/record-types";
import { getSharedFileLocation } from "../../../core/storage/shared-files";
import type { GenerationContext } from "./generation-context";
import type { ImageStage } from "./report-progress";

const MAX_EDGE_PX = 800;
const QUALITY_PERCENT = 80;

export interface MissingImages {
  readonly status: "missing-images";
  readonly stage: ImageStage;
  readonly imageIds: readonly string[];
}

type LoadImagesResult =
  | { readonly status: "loaded"; readonly uris: ReadonlyMap<string, string> }
  | { readonly status: "cancelled" }
  | MissingImages;

/** Resolves null for a corrupt source or a full disk. */
async function createDataUri(
  sourceUri: string,
  { fileStorage, imageResizer }: GenerationContext,
): Promise<string | null> {
  const destination = getSharedFileLocation(`reports/${createRecordId()}.jpg`);
  try {
    await imageResizer.resizeImage({
      sourceUri,
      destination,
      maxEdgePx: MAX_EDGE_PX,
      qualityPercent: QUALITY_PERCENT,
    });
    return `data:image/jpeg;base64,${await fileStorage.readBase64(destination)}`;
  } catch {
    // The caller counts the image as missing and asks the user.
    return null;
  } finally {
    await fileStorage.deletePath(destination);
  }
}

/** Handles one image at a time, which bounds the memory for decoded photos. */
async function runStage<Source>(
  stage: ImageStage,
  sourcesById: ReadonlyMap<string, Source>,
  loadUri: (source: Source) => Promise<string | null>,
  { signal, onProgress }: GenerationContext,
): Promise<LoadImagesResult> {
  const uris = new Map<string, string>();
  const missingIds: string[] = [];
  for (const [index, [imageId, source]] of [...sourcesById].entries()) {
    onProgress({ stage, position: index + 1, total: sourcesById.size });
    const uri = await loadUri(source);
    if (signal.aborted) return { status: "cancelled" };
    if (uri === null) missingIds.push(imageId);
    else uris.set(imageId, uri);
  }
  return missingIds.length > 0
    ? { status: "missing-images", stage, imageIds: missingIds }
    : { status: "loaded", uris };
}

/** Downloads the files that are not on the device, then returns reduced copies as `data:` URIs by image id. */
export async function loadReportImages(
  images: readonly PatientImage[],
  context: GenerationContext,
): Promise<LoadImagesResult> {
  const files = await runStage(
    "downloading",
    new Map(images.map((image) => [image.id, image])),
    (image) => context.loadImageUri(image, "full", context.signal),
    context,
  );
  if (files.status !== "loaded") return files;
  return runStage(
    "resizing",
    files.uris,
    (fileUri) => createDataUri(fileUri, context),
    context,
  );
}
