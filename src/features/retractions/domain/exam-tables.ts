import type { retractions } from "../../../i18n/locales/en/retractions";
import type { FamilyNumber } from "../../gpr/domain/posture-families";

type Labels = typeof retractions;

export type TableId = keyof Labels["tables"];
export type RowId = keyof Labels["rows"];
type ColumnId = keyof Labels["columns"];
type CellId = keyof Labels["cells"];

export interface ExamCell {
  /** Records store this id, so it must not change when its label or its families do. */
  readonly id: CellId;
  /** The posture families that the finding counts toward. */
  readonly familyNumbers: readonly FamilyNumber[];
}

export interface ExamRow {
  readonly id: RowId;
  readonly cells: readonly [ExamCell, ExamCell];
}

/** Rows that share their two column headings. */
export interface ExamSection {
  readonly columnIds: readonly [ColumnId, ColumnId];
  readonly rows: readonly ExamRow[];
}

function buildChainSection(
  rows: readonly [id: RowId, anteriorId: CellId, posteriorId: CellId][],
): ExamSection {
  return {
    columnIds: ["anterior", "posterior"],
    rows: rows.map(([id, anteriorId, posteriorId]) => ({
      id,
      cells: [
        { id: anteriorId, familyNumbers: [1, 2] },
        { id: posteriorId, familyNumbers: [3, 4] },
      ],
    })),
  };
}

type Stem<Id> = Id extends `${infer IdStem}-left` ? IdStem : never;

/** Left and right are the patient's. */
function buildSideSection(
  rows: readonly [id: RowId, stem: Stem<CellId>, families: FamilyNumber[]][],
): ExamSection {
  return {
    columnIds: ["left", "right"],
    rows: rows.map(([id, stem, familyNumbers]) => ({
      id,
      cells: [
        { id: `${stem}-left`, familyNumbers },
        { id: `${stem}-right`, familyNumbers },
      ],
    })),
  };
}

const SIX_AREAS_SECTION = buildChainSection([
  [
    "neck",
    "six-areas-cervical-hypolordosis",
    "six-areas-cervical-hyperlordosis",
  ],
  [
    "thoracic",
    "six-areas-thoracic-hyperkyphosis",
    "six-areas-thoracic-hypokyphosis",
  ],
  [
    "lumbar",
    "six-areas-lumbosacral-hyperlordosis",
    "six-areas-thoracolumbar-hyperlordosis",
  ],
  ["pelvis", "six-areas-pelvis-anteversion", "six-areas-pelvis-retroversion"],
  ["knees", "six-areas-knee-valgus", "six-areas-knee-varus"],
  ["feet", "six-areas-foot-planus", "six-areas-foot-cavus"],
]);

export const TABLE_IDS: readonly TableId[] = [
  "sixAreas",
  "cervical",
  "shoulder",
];

export const EXAM_TABLES: Record<TableId, readonly ExamSection[]> = {
  sixAreas: [SIX_AREAS_SECTION],
  cervical: [
    buildChainSection([
      ["head", "cervical-head-protraction", "cervical-head-extension"],
      ["curve", "cervical-hypolordosis", "cervical-hyperlordosis"],
      [
        "correction",
        "cervical-inspiratory-block",
        "cervical-flexion-restriction",
      ],
    ]),
    buildSideSection([
      ["tilt", "cervical-lateral-flexion", []],
      ["headRotation", "cervical-rotation", []],
    ]),
  ],
  shoulder: [
    buildSideSection([
      ["height", "shoulder-elevation", [1, 3]],
      ["rounding", "shoulder-protraction", [1, 3]],
      ["armRotation", "shoulder-internal-rotation", [2, 4]],
      ["abduction", "shoulder-abduction-restriction", [2, 4]],
      ["elbow", "shoulder-elbow-flexion", [1, 3]],
      ["scapula", "shoulder-scapular-winging", []],
    ]),
  ],
};
