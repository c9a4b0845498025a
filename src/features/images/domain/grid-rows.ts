import { splitIntoBatches } from "../../../core/storage/grouping";
import { type DatedImage, groupImagesByDate } from "./image-selection";

export type GalleryRow = { readonly key: string } & (
  | { readonly type: "date"; readonly date: string; readonly count: number }
  | { readonly type: "images"; readonly images: readonly DatedImage[] }
);

/** Flattens `sortedImages`, which are oldest first, into the rows of a virtual list. */
export function buildGalleryRows(
  sortedImages: readonly DatedImage[],
  columnCount: number,
): GalleryRow[] {
  return groupImagesByDate(sortedImages).flatMap(({ date, images }) => [
    { type: "date", key: date, date, count: images.length },
    ...splitIntoBatches(images, columnCount).map(
      (rowImages, rowIndex): GalleryRow => ({
        type: "images",
        key: `${date}/${rowIndex}`,
        images: rowImages,
      }),
    ),
  ]);
}
