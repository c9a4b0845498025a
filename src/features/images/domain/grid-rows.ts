import { type DatedImage, groupImagesByDate } from "./image-selection";

export type GalleryRow = { readonly key: string } & (
  | { readonly type: "date"; readonly date: string; readonly count: number }
  | { readonly type: "images"; readonly images: readonly DatedImage[] }
);

export function splitIntoRows<Item>(
  items: readonly Item[],
  columnCount: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Flattens `sortedImages`, which are oldest first, into the rows of a virtual list. */
export function buildGalleryRows(
  sortedImages: readonly DatedImage[],
  columnCount: number,
): GalleryRow[] {
  return groupImagesByDate(sortedImages).flatMap(({ date, images }) => [
    { type: "date", key: date, date, count: images.length },
    ...splitIntoRows(images, columnCount).map(
      (rowImages, rowIndex): GalleryRow => ({
        type: "images",
        key: `${date}/${rowIndex}`,
        images: rowImages,
      }),
    ),
  ]);
}
