export type ImageStage = "downloading" | "resizing";

export type ReportProgress =
  | { readonly stage: "reading" | "printing" }
  | {
      readonly stage: ImageStage;
      /** Counts from 1. */
      readonly position: number;
      readonly total: number;
    };

const IMAGE_STAGE_FRACTION = 0.35;
const START_FRACTIONS = {
  reading: 0.05,
  downloading: 0.1,
  resizing: 0.45,
  printing: 0.85,
};

/** Returns 0 to 1. The PDF generator reports no progress of its own. */
export function calculateProgressFraction(progress: ReportProgress): number {
  const imageFraction =
    "total" in progress ? progress.position / progress.total : 0;
  return START_FRACTIONS[progress.stage] + imageFraction * IMAGE_STAGE_FRACTION;
}
