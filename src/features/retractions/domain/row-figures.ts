import type { RowId } from "./exam-tables";

type Point = readonly [x: number, y: number];

/** The right half of a body seen from behind. The left half is its mirror image about x = 0. */
export interface HalfPose {
  readonly shoulder: Point;
  readonly elbow: Point;
  readonly wrist: Point;
  readonly marker: Point;
  readonly headTiltDeg: number;
  readonly isHeadTurned: boolean;
}

export interface BackFigure {
  readonly view: "back";
  readonly zoom: number;
  readonly neutralPose: HalfPose;
  /** The pose of a side whose cell is highlighted. */
  readonly highlightedPose: HalfPose;
}

export interface ProfileFigure {
  readonly view: "profile";
  /** The marker's position on the plumb line, in the units of `BODY_FIGURE`. */
  readonly markerY: number;
}

function buildProfileFigure(markerY: number): ProfileFigure {
  return { view: "profile", markerY };
}

function buildBackFigure(
  neutralValues: Pick<HalfPose, "marker"> & Partial<HalfPose>,
  highlightedValues: Partial<HalfPose> = {},
  zoom = 1,
): BackFigure {
  const neutralPose: HalfPose = {
    shoulder: [14.5, 31.5],
    elbow: [20, 49],
    wrist: [23, 68],
    headTiltDeg: 0,
    isHeadTurned: false,
    ...neutralValues,
  };
  const highlightedPose = { ...neutralPose, ...highlightedValues };
  return { view: "back", zoom, neutralPose, highlightedPose };
}

const HEAD_ZOOM = 1.8;

/** How each row is illustrated. */
export const ROW_FIGURES: Record<RowId, ProfileFigure | BackFigure> = {
  neck: buildProfileFigure(78),
  thoracic: buildProfileFigure(144),
  lumbar: buildProfileFigure(210),
  pelvis: buildProfileFigure(276),
  knees: buildProfileFigure(388),
  feet: buildProfileFigure(510),
  head: buildProfileFigure(42),
  curve: buildProfileFigure(76),
  correction: buildProfileFigure(112),
  tilt: buildBackFigure({ marker: [6.5, 25] }, { headTiltDeg: 18 }, HEAD_ZOOM),
  headRotation: buildBackFigure(
    { marker: [3.6, 21.5] },
    { isHeadTurned: true },
    HEAD_ZOOM,
  ),
  height: buildBackFigure(
    { marker: [14.5, 28] },
    { marker: [14.5, 23.5], shoulder: [14.5, 27], elbow: [20, 45] },
  ),
  rounding: buildBackFigure(
    { marker: [16, 33] },
    { marker: [14, 35], shoulder: [12.5, 33.5], elbow: [18, 51] },
  ),
  armRotation: buildBackFigure(
    { marker: [17.5, 41] },
    { marker: [18.5, 41], elbow: [22, 49], wrist: [19, 68] },
  ),
  abduction: buildBackFigure(
    { marker: [25, 29], elbow: [30, 28], wrist: [33, 11] },
    { marker: [22, 39], elbow: [26, 43], wrist: [34, 56] },
  ),
  elbow: buildBackFigure({ marker: [20, 49] }, { wrist: [34, 56] }),
  scapula: buildBackFigure({ marker: [7, 38] }),
};
