import type { PatientRecords } from "../../../core/records/record-types";
import { splitIntoBatches } from "../../../core/storage/grouping";
import {
  type DatedImage,
  selectDisplayedImages,
} from "../../images/domain/image-selection";
import { buildSessionRows, type SessionRowData } from "./session-rows";

export type CycleListRow = { readonly key: string } & (
  | { readonly type: "session"; readonly session: SessionRowData }
  | { readonly type: "imagesHeader" }
  | { readonly type: "images"; readonly images: readonly DatedImage[] }
);

interface CycleList {
  /** The sessions, then the heading of the images, then the rows of their grid. */
  readonly rows: readonly CycleListRow[];
  readonly sessionCount: number;
  readonly imageCount: number;
}

/** One virtualised list holds both sections, because either can have hundreds of entries. */
export function buildCycleList(
  records: PatientRecords,
  cycleId: string,
  columnCount: number,
): CycleList {
  const sessionRows = buildSessionRows(records, cycleId).map(
    (session): CycleListRow => ({
      type: "session",
      key: session.sessionId,
      session,
    }),
  );
  const images = selectDisplayedImages(records, { cycleId });
  const imageRows = splitIntoBatches(images, columnCount).map(
    (rowImages, rowIndex): CycleListRow => ({
      type: "images",
      key: `images/${rowIndex}`,
      images: rowImages,
    }),
  );

  return {
    rows: [
      ...sessionRows,
      { type: "imagesHeader", key: "images" },
      ...imageRows,
    ],
    sessionCount: sessionRows.length,
    imageCount: images.length,
  };
}
