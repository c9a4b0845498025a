import { getButton } from "../../../dev/testing/queries";
import { renderSignedInApp } from "../../../dev/testing/render-app";
import { buildCycleRows } from "../../features/rebalancing/__tests__/build-cycle-rows";
import {
  buildEntry,
  buildPostureLists,
} from "../../features/rebalancing/__tests__/posture-lists";
import {
  getAngleInput,
  getGroup,
  getPainScore,
  getPosture,
  getTab,
  renderRebalancing,
} from "../../features/rebalancing/__tests__/render-rebalancing";

const POSTURE_NAMES = [
  "Forward head",
  "Raised shoulders",
  "Tilted pelvis",
  "Bent knees",
];

function expectImprovement(metricName: string, percent: string) {
  expect(getGroup(metricName).getByText(percent)).toBeVisible();
  expect(getGroup(metricName).getByText("Improved")).toBeVisible();
}

test("AC5: Compare shows 75.0%, 50.0% and 25.0% improvement", async () => {
  const { user } = await renderRebalancing();
  for (const name of POSTURE_NAMES) await user.press(getPosture(name));
  await user.press(getPainScore(8));
  await user.type(getAngleInput(), "60");
  await user.press(getTab("Post"));
  await user.press(getPosture("Forward head"));
  await user.press(getPainScore(4));
  await user.type(getAngleInput(), "75");

  await user.press(getTab("Compare"));

  expectImprovement("Rebalancing tests", "75.0%");
  expectImprovement("Pain (NRS)", "50.0%");
  expectImprovement("Compensation angle", "25.0%");
});

test("AC6: Pre NRS 0 and Post NRS 2 show n/a for pain", async () => {
  const { user } = await renderRebalancing();
  await user.press(getPainScore(0));
  await user.press(getTab("Post"));
  await user.press(getPainScore(2));

  await user.press(getTab("Compare"));

  expect(getGroup("Pain (NRS)").getByText("n/a")).toBeVisible();
  expect(getGroup("Pain (NRS)").getByText("2 points higher")).toBeVisible();
});

test("AC7: Compare is disabled while only Pre is entered", async () => {
  const { user } = await renderRebalancing();

  await user.press(getPainScore(8));
  await user.press(getTab("Post"));

  expect(getTab("Compare")).toBeDisabled();
  expect(getButton("Compare Pre and Post")).toBeDisabled();
});

test("a follow-up reaches Compare from the patient list in at most 15 taps", async () => {
  const incorrectPostureIds = POSTURE_NAMES.map((name) => buildEntry(name));
  const { rows } = buildCycleRows([
    {
      pre: {
        incorrectPostureIds,
        nrs: 7,
        angleDeg: 55,
        angleJoint: "Hip flexion",
      },
    },
  ]);
  const { user } = await renderSignedInApp({
    rows: { ...rows, listItems: buildPostureLists() },
  });
  const pressSpy = jest.spyOn(user, "press");
  // Typing starts with one tap on the field.
  const typeSpy = jest.spyOn(user, "type");

  await user.press(getButton(/Giulia Marchetti/));
  await user.press(getButton("Start session"));
  await user.press(getButton(/Rebalancing/));
  await user.press(getPainScore(5));
  await user.press(getButton("Same joint"));
  await user.press(getButton("Same as last"));
  await user.type(getAngleInput(), "60", { skipBlur: true });
  await user.press(getButton("Continue to Post"));
  await user.press(getPainScore(2));
  await user.press(getButton("Same as Pre"));
  await user.press(getPosture("Raised shoulders"));
  await user.press(getPosture("Tilted pelvis"));
  await user.press(getPosture("Bent knees"));
  await user.type(getAngleInput(), "75", { skipBlur: true });
  await user.press(getButton("Compare Pre and Post"));

  expectImprovement("Rebalancing tests", "75.0%");
  expectImprovement("Pain (NRS)", "60.0%");
  expectImprovement("Compensation angle", "25.0%");
  const tapCount = pressSpy.mock.calls.length + typeSpy.mock.calls.length;
  expect(tapCount).toBeLessThanOrEqual(15);
});
