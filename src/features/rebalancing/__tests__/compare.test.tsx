import { screen } from "@testing-library/react-native";

import { buildRebalancingRecord } from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { openScreen } from "../../../../dev/testing/render-app";
import { lightColors } from "../../../theme/colors";
import { buildEntry } from "./posture-lists";
import { getGroup, getTab, renderRebalancing } from "./render-rebalancing";

test("opening the tabs creates no record", async () => {
  const { user, readSyncedPhases } = await renderRebalancing();

  await user.press(getTab("Post"));
  await user.press(getTab("Pre"));

  expect(await readSyncedPhases()).toEqual({ pre: null, post: null });
});

test("a worsening is negative, red and named", async () => {
  await renderRebalancing({
    pre: { nrs: 3 },
    post: { nrs: 4 },
    initialTab: "compare",
  });

  const pain = getGroup("Pain (NRS)");
  expect(pain.getByText("-33.3%")).toHaveStyle({ color: lightColors.danger });
  expect(pain.getByText("Worsened")).toBeVisible();
});

test("different joints are both named", async () => {
  await renderRebalancing({
    pre: { angleDeg: 60, angleJoint: "Hip" },
    post: { angleDeg: 75, angleJoint: "Knee" },
    initialTab: "compare",
  });

  const angle = getGroup("Compensation angle");
  expect(angle.getByText("Different joints")).toBeVisible();
  expect(angle.getByText("Pre: Hip · Post: Knee")).toBeVisible();
});

test("the corrected, remaining and new postures are listed", async () => {
  await renderRebalancing({
    pre: {
      incorrectPostureIds: [
        buildEntry("Forward head"),
        buildEntry("Tilted pelvis"),
      ],
    },
    post: {
      incorrectPostureIds: [
        buildEntry("Tilted pelvis"),
        buildEntry("Bent knees"),
      ],
    },
    initialTab: "compare",
  });

  expect(getGroup("Corrected").getByText("Forward head")).toBeVisible();
  expect(getGroup("Still present").getByText("Tilted pelvis")).toBeVisible();
  expect(getGroup("New").getByText("Bent knees")).toBeVisible();
});

test("Compare returns to Pre when another device clears Post", async () => {
  const { account, patientId, sessionId, waitUntilSynced } =
    await renderRebalancing({
      pre: { nrs: 3 },
      post: { nrs: 4 },
      initialTab: "compare",
    });
  const emptyPost = buildRebalancingRecord({
    patientId,
    sessionId,
    phase: "post",
  });

  await applyExternalChange(() =>
    account.seedRows({ rebalancingRecords: [emptyPost] }),
  );
  await waitUntilSynced();

  expect(getTab("Pre")).toBeSelected();
});

describe("the session summary", () => {
  test("shows the changes once both phases exist", async () => {
    const { patientId, sessionId } = await renderRebalancing({
      pre: { nrs: 5 },
      post: { nrs: 2 },
    });

    await openScreen("Session", { patientId, sessionId });

    expect(screen.getByLabelText("Pain: 60.0%, Improved")).toBeVisible();
    expect(screen.getByLabelText("Tests: n/a, Not recorded")).toBeVisible();
  });

  test("says that Post is missing", async () => {
    const { patientId, sessionId } = await renderRebalancing({
      pre: { nrs: 5 },
    });

    await openScreen("Session", { patientId, sessionId });

    expect(screen.getByText("Pre only. Post not recorded yet.")).toBeVisible();
  });
});
