import { buildRebalancingRecord } from "../../../../dev/fakes/row-factories";
import { buildAngleChanges } from "../domain/angle-joint";
import {
  listMovementSuggestions,
  splitJointLabel,
} from "../domain/joint-suggestions";
import { buildPhases } from "./build-phases";

const SIDE_NAMES = ["Left", "Right"];

describe("buildAngleChanges", () => {
  test("gives Post the label of Pre", () => {
    const phases = buildPhases({ angleJoint: "Hip flexion" }, null);

    expect(buildAngleChanges(phases, "post", 75)).toEqual({
      angleDeg: 75,
      angleJoint: "Hip flexion",
    });
  });

  test("keeps the label that Post has", () => {
    const phases = buildPhases(
      { angleJoint: "Hip flexion" },
      { angleJoint: "Knee flexion" },
    );

    expect(buildAngleChanges(phases, "post", 75).angleJoint).toBe(
      "Knee flexion",
    );
  });

  test("never gives Pre the label of Post", () => {
    const phases = buildPhases(null, { angleJoint: "Knee flexion" });

    expect(buildAngleChanges(phases, "pre", 60).angleJoint).toBe("");
  });

  test("stores no label for a cleared angle", () => {
    const phases = buildPhases({ angleJoint: "Hip flexion" }, null);

    expect(buildAngleChanges(phases, "post", null)).toEqual({ angleDeg: null });
  });
});

test.each([
  ["Hip flexion, right", "Hip flexion", "Right"],
  ["wrist LEFT ", "wrist", "Left"],
  ["left", "", "Left"],
  ["Standing upright", "Standing upright", null],
  ["", "", null],
])("splitJointLabel splits %p into %p and %p", (jointLabel, movement, side) => {
  expect(splitJointLabel(jointLabel, SIDE_NAMES)).toEqual({ movement, side });
});

test("listMovementSuggestions adds each typed movement once", () => {
  const records = ["hip flexion, left", "Wrist, left", "Wrist, right", ""].map(
    (angleJoint) => buildRebalancingRecord({ angleJoint }),
  );

  expect(listMovementSuggestions(["Hip flexion"], records, SIDE_NAMES)).toEqual(
    ["Hip flexion", "Wrist"],
  );
});
