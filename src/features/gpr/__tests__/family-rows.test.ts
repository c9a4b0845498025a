import {
  buildListItem,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { STANDARD_POSITION_IDS } from "../../lists/domain/standard-lists";
import { buildFamilyRows, getMostMarkedFamilyIds } from "../domain/family-rows";

const [STANDING_CLOSED_ID, , , SEATED_OPEN_ID] = STANDARD_POSITION_IDS;
const renamedStandardPositions = STANDARD_POSITION_IDS.map((id, index) =>
  buildListItem({ id, kind: "position", name: `Position ${index}` }),
);

function getRebalancingCounts(
  prePostures,
  listItems = renamedStandardPositions,
) {
  return buildFamilyRows(buildSession(), prePostures, listItems).map(
    (row) => row.rebalancingCount,
  );
}

test.each([
  [[], [null, null, null, null]],
  [
    ["six-areas-pelvis-anteversion", "cervical-head-protraction"],
    [2, 2, 0, 0],
  ],
  [
    ["six-areas-foot-cavus", "cervical-hyperlordosis"],
    [0, 0, 2, 2],
  ],
  [
    ["shoulder-elevation-left", "shoulder-elbow-flexion-right"],
    [2, 0, 2, 0],
  ],
  [["shoulder-internal-rotation-right"], [0, 1, 0, 1]],
  [
    ["cervical-rotation-left", "shoulder-scapular-winging-left"],
    [0, 0, 0, 0],
  ],
])("the findings %j give the exam counts %j", (retractionCells, expected) => {
  const rows = buildFamilyRows(buildSession({ retractionCells }), null, []);

  expect(rows.map((row) => row.examCount)).toEqual(expected);
});

test("incorrect postures count toward the family of their position's id", () => {
  const prePostures = [
    { positionId: STANDING_CLOSED_ID, postureId: "forward-head" },
    { positionId: STANDING_CLOSED_ID, postureId: "tilted-pelvis" },
    { positionId: SEATED_OPEN_ID, postureId: "forward-head" },
  ];

  expect(getRebalancingCounts(prePostures)).toEqual([2, 0, 0, 1]);
});

test("a test that is not recorded has no counts", () => {
  expect(getRebalancingCounts(null)).toEqual([null, null, null, null]);
});

test("a test without incorrect postures counts zero", () => {
  expect(getRebalancingCounts([])).toEqual([0, 0, 0, 0]);
});

test("an archived position has a count only where a posture is marked in it", () => {
  const archivedPositions = renamedStandardPositions.map((position) => ({
    ...position,
    archived: true,
  }));
  const prePostures = [
    { positionId: SEATED_OPEN_ID, postureId: "forward-head" },
  ];

  expect(getRebalancingCounts(prePostures, archivedPositions)).toEqual([
    null,
    null,
    null,
    1,
  ]);
});

test("a custom position with a standard name gives no counts", () => {
  const position = buildListItem({
    kind: "position",
    name: "Standing, arms closed",
  });
  const prePostures = [{ positionId: position.id, postureId: "forward-head" }];

  expect(getRebalancingCounts(prePostures, [position])).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test.each([
  [["a", "b"], ["a", "c"], ["a"]],
  [["a"], ["c"], ["a", "c"]],
])(
  "of photo %j and interview %j, the most marked are %j",
  (photoFamilyIds, interviewFamilyIds, expected) => {
    const session = buildSession({ photoFamilyIds, interviewFamilyIds });

    expect(getMostMarkedFamilyIds(session)).toEqual(expected);
  },
);
