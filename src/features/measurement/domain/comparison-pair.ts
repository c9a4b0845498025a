import type { DatedImage } from "../../images/domain/image-selection";

const MAX_PANE_HEIGHT_RATIO = 2.25;

export const COMPARISON_SIDES = ["before", "after"] as const;
export type ComparisonSide = (typeof COMPARISON_SIDES)[number];
export type ComparisonPair = Readonly<Record<ComparisonSide, DatedImage>>;

/**
 * Returns the first and the latest image of one view: the most recently used
 * view that has two, or the view of `imageId`, which is then part of the pair.
 * Without such a view any images qualify. `images` are oldest first.
 */
export function selectDefaultPair(
  images: readonly DatedImage[],
  imageId?: string,
): ComparisonPair | null {
  const requiredImage = images.find(({ id }) => id === imageId);
  const taggedViews = images.flatMap(({ view }) => view ?? []).reverse();
  const views = requiredImage ? [requiredImage.view] : [...taggedViews, null];
  const [before, ...laterImages] =
    [...new Set(views)]
      .map((view) => images.filter((image) => image.view === view))
      .find((viewImages) => viewImages.length > 1) ?? images;
  const after =
    laterImages.find((image) => image === requiredImage) ?? laterImages.at(-1);

  return before && after ? { before, after } : null;
}

/** Returns height divided by width for both panes: the taller image's, or a standing figure's when cropped. */
export function getPaneHeightRatio(
  { before, after }: ComparisonPair,
  isCropped: boolean,
): number {
  if (isCropped) return MAX_PANE_HEIGHT_RATIO;
  const ratios = [before, after].map(({ width, height }) => height / width);
  return Math.min(Math.max(...ratios), MAX_PANE_HEIGHT_RATIO);
}
