import fc from "fast-check";

import { createI18n } from "../../../i18n/create-i18n";
import { createFormatter } from "../../../i18n/formatter";
import {
  comparePhases,
  comparePostures,
  getScaleFraction,
  type MetricComparison,
} from "../domain/compare-phases";
import { createComparisonFormatter } from "../domain/comparison-formatter";
import { hasBothPhases } from "../domain/session-phases";
import { buildEntries, buildPhases } from "./build-phases";
import { buildEntry } from "./posture-lists";

const i18n = createI18n("en");
const { formatChange, formatOutcome, formatDetail } = createComparisonFormatter(
  i18n.getFixedT(null, "rebalancing"),
  createFormatter("en-GB", i18n.t),
);

function formatResult(comparison: MetricComparison) {
  return `${formatChange(comparison)} ${formatOutcome(comparison)}`;
}

function compareAngles(preDeg: number, postDeg: number) {
  return comparePhases(buildPhases({ angleDeg: preDeg }, { angleDeg: postDeg }))
    .angle;
}

describe("comparePhases", () => {
  test("fewer postures, less pain and a wider angle are improvements", () => {
    const { tests, pain, angle } = comparePhases(
      buildPhases(
        { incorrectPostureIds: buildEntries(4), nrs: 8, angleDeg: 60 },
        { incorrectPostureIds: buildEntries(1), nrs: 4, angleDeg: 75 },
      ),
    );

    expect([tests, pain, angle].map(formatResult)).toEqual([
      "75.0% Improved",
      "50.0% Improved",
      "25.0% Improved",
    ]);
  });

  test.each([
    [3, 4, "-33.3% Worsened"],
    [5, 5, "0.0% No change"],
    [5, 0, "100.0% Improved"],
    [0, 2, "n/a 2 points higher"],
    [0, 1, "n/a 1 point higher"],
    [0, 0, "n/a No change"],
    [null, 2, "n/a Not recorded"],
    [5, null, "n/a Not recorded"],
  ])("NRS %p to %p is %s", (preNrs, postNrs, expected) => {
    const { pain } = comparePhases(
      buildPhases({ nrs: preNrs }, { nrs: postNrs }),
    );

    expect(formatResult(pain)).toBe(expected);
  });

  test.each([
    [80, 81, "1.3% Improved"],
    [80, 79, "-1.3% Worsened"],
    [40, 40.3, "0.8% Improved"],
    [180, 179.9, "-0.1% Worsened"],
    [0, 12.5, "n/a 12.5° more"],
  ])("angle %p to %p is %s", (preDeg, postDeg, expected) => {
    expect(formatResult(compareAngles(preDeg, postDeg))).toBe(expected);
  });

  test.each([
    [null, "n/a Not recorded"],
    [[], "100.0% Improved"],
  ])("4 postures to %p is %s", (incorrectPostureIds, expected) => {
    const { tests } = comparePhases(
      buildPhases(
        { incorrectPostureIds: buildEntries(4) },
        { incorrectPostureIds, nrs: 2 },
      ),
    );

    expect(formatResult(tests)).toBe(expected);
  });

  test.each([
    ["Hip flexion", "Knee flexion", "n/a Different joints"],
    ["Hip flexion, left", "Hip flexion, right", "n/a Different joints"],
    ["Hip flexion, left", " hip  FLEXION left", "25.0% Improved"],
    ["Hip flexion", "", "25.0% Improved"],
    ["", "Hip flexion", "25.0% Improved"],
  ])("joints %p and %p give %s", (preJoint, postJoint, expected) => {
    const { angle } = comparePhases(
      buildPhases(
        { angleDeg: 60, angleJoint: preJoint },
        { angleDeg: 75, angleJoint: postJoint },
      ),
    );

    expect(formatResult(angle)).toBe(expected);
  });

  test("the difference has no floating-point residue", () => {
    expect(formatDetail(compareAngles(60.3, 60.1))).toBe("0.2° less");
  });

  test("the angle percentage equals exact integer arithmetic", () => {
    // A multiple of 16 tenths makes exact halves frequent.
    const preTenths = fc.oneof(
      fc.integer({ min: 1, max: 1800 }),
      fc.constantFrom(16, 32, 80, 160, 400, 800, 1200, 1600),
    );

    fc.assert(
      fc.property(preTenths, fc.integer({ min: 0, max: 1800 }), (pre, post) => {
        // BigInt division truncates toward zero, so adding half the divisor rounds away from it.
        const dividend = BigInt(
          2000 * (post - pre) + Math.sign(post - pre) * pre,
        );
        const expectedTenths = Number(dividend / BigInt(2 * pre));

        return Object.is(
          compareAngles(pre / 10, post / 10).percent,
          expectedTenths / 10,
        );
      }),
      { seed: 20270109, numRuns: 5000 },
    );
  });
});

describe("comparePostures", () => {
  const standingHead = buildEntry("Forward head");
  const seatedHead = buildEntry("Forward head", "Seated");
  const pelvis = buildEntry("Tilted pelvis");

  test("treats one posture in two positions separately", () => {
    const phases = buildPhases(
      { incorrectPostureIds: [standingHead, seatedHead] },
      { incorrectPostureIds: [seatedHead, pelvis] },
    );

    expect(comparePostures(phases)).toEqual({
      corrected: [standingHead],
      remaining: [seatedHead],
      new: [pelvis],
    });
  });

  test("reports nothing as corrected when Post did not record the test", () => {
    const phases = buildPhases({ incorrectPostureIds: [pelvis] }, { nrs: 2 });

    expect(comparePostures(phases).corrected).toEqual([]);
  });
});

test.each([
  [{ nrs: 0 }, true],
  [{ incorrectPostureIds: [] }, true],
  [{ angleJoint: "Hip flexion" }, false],
  [null, false],
])("hasBothPhases with Post %j is %p", (post, expected) => {
  expect(hasBothPhases(buildPhases({ nrs: 5 }, post))).toBe(expected);
});

test("getScaleFraction is 0 when both test scores are 0", () => {
  const { tests } = comparePhases(
    buildPhases({ incorrectPostureIds: [] }, { incorrectPostureIds: [] }),
  );

  expect(getScaleFraction(tests, "pre")).toBe(0);
});
