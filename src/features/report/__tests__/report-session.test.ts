import { buildScoliosis } from "../../../../dev/fakes/row-factories";
import type { SessionValues } from "../../rebalancing/__tests__/build-cycle-rows";
import {
  buildEntry,
  buildPostureLists,
} from "../../rebalancing/__tests__/posture-lists";
import { buildCycleRecords, buildReportText } from "./build-test-report";

const DOUBLE_CURVE = buildScoliosis({
  curveType: "double",
  side: "right",
  cobbDeg: 26,
  secondCobbDeg: 21.5,
  notes: "Risser 1",
});

function buildSessionText(values: SessionValues, archivedNames: string[] = []) {
  const listItems = buildPostureLists(archivedNames);
  const text = buildReportText(buildCycleRecords([values]), { listItems });
  return text.split("Session 1 5 Dec 2026 ")[1];
}

test("a session without data says so and has no tables", () => {
  expect(buildSessionText({ pre: {} })).toBe("No assessment recorded");
});

test.each([
  [{ nrs: 8 }, { nrs: 4 }, "Pain (NRS) 8 4 ↑ 50.0% Improved"],
  [{ nrs: 3 }, { nrs: 4 }, "Pain (NRS) 3 4 ↓ -33.3% Worsened"],
  [{ nrs: 0 }, { nrs: 2 }, "Pain (NRS) 0 2 n/a 2 points higher"],
  [{ nrs: 5 }, undefined, "Pain (NRS) 5 – n/a Not recorded"],
  [
    { angleDeg: 60, angleJoint: "Hip" },
    { angleDeg: 75, angleJoint: "Knee" },
    "60° 75° n/a Different joints Pre: Hip · Post: Knee",
  ],
])("Pre %j and Post %j are compared", (pre, post, expectedText) => {
  expect(buildSessionText({ pre, post })).toContain(expectedText);
});

test("corrected, remaining and new postures are listed with their position", () => {
  const text = buildSessionText({
    pre: {
      incorrectPostureIds: [
        buildEntry("Forward head"),
        buildEntry("Tilted pelvis"),
      ],
    },
    post: {
      incorrectPostureIds: [
        buildEntry("Tilted pelvis"),
        buildEntry("Bent knees", "Seated"),
      ],
    },
  });

  expect(text).toContain(
    "Corrected Forward head (Standing) Still present Tilted pelvis (Standing) New Bent knees (Seated)",
  );
});

test("an archived posture and position keep their names", () => {
  const pre = { incorrectPostureIds: [buildEntry("Forward head")] };

  expect(buildSessionText({ pre }, ["Forward head", "Standing"])).toContain(
    "Incorrect postures Pre Forward head (Standing)",
  );
});

test("exam findings are listed under their table", () => {
  const retractionCells = [
    "shoulder-elevation-left",
    "six-areas-thoracic-hypokyphosis",
  ];

  expect(buildSessionText({ session: { retractionCells } })).toContain(
    "Retractions local exam 6 areas Flat back (Posterior chain) Shoulder Left shoulder raised",
  );
});

test("a posture family shows its marks and counts", () => {
  const session = {
    photoFamilyIds: ["open-hip-arms-adducted"],
    retractionCells: ["cervical-head-protraction"],
  };

  expect(buildSessionText({ session })).toContain(
    "Open hip angle, arms closed ● – 1 –",
  );
});

test("the GPR overview has its text, treatment postures and home exercises", () => {
  const session = {
    gprOverview: "Anterior chain",
    treatmentPostureIds: ["seated"],
    homeExercises: "Breathing",
  };

  expect(buildSessionText({ session })).toBe(
    "GPR overview Anterior chain Treatment postures used Seated Home exercises Breathing",
  );
});

test("the scoliosis overview has the curve, measurements and notes", () => {
  const session = { scoliosisEnabled: true, scoliosis: DOUBLE_CURVE };

  expect(buildSessionText({ session })).toBe(
    "Scoliosis overview Double curve · Right convexity Cobb angle 26° Second Cobb angle 21.5° Risser 1",
  );
});

test("a scoliosis overview that is switched off is not printed", () => {
  const session = { scoliosisEnabled: false, scoliosis: DOUBLE_CURVE };

  expect(buildReportText(buildCycleRecords([{ session }]))).not.toMatch(
    /Cobb|Risser/,
  );
});
