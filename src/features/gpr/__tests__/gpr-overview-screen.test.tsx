import { screen } from "@testing-library/react-native";

import { buildRebalancingRecord } from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getStandardListItemId } from "../../../core/records/record-ids";
import { renderSession } from "../../sessions/__tests__/render-session";

async function renderOverview(options) {
  const app = await renderSession(options);
  await app.pressButton(/^GPR overview/);
  return app;
}

test.each([1, 2])(
  "photo and interview marks are saved at text scale %d",
  async (fontScale) => {
    const { pressCheckbox, getSyncedSession } = await renderOverview({
      fontScale,
    });

    await pressCheckbox("Photo: Open hip angle, arms open");
    await pressCheckbox("Interview: Closed hip angle, arms closed");

    expect(await getSyncedSession()).toMatchObject({
      photoFamilyIds: ["open-hip-arms-abducted"],
      interviewFamilyIds: ["closed-hip-arms-adducted"],
    });
  },
);

test("the exam column counts the highlighted cells", async () => {
  await renderOverview({
    session: {
      retractionCells: ["six-areas-knee-valgus", "cervical-hypolordosis"],
    },
  });

  expect(
    screen.getByLabelText("Exam: Open hip angle, arms closed: 2"),
  ).toHaveTextContent("2");
});

test("the rebalancing column counts Pre, not Post", async () => {
  const { account, session, waitUntilSynced } = await renderOverview();
  const parentIds = { patientId: session.patientId, sessionId: session.id };
  const posture = {
    positionId: getStandardListItemId("position:seated-arms-closed"),
    postureId: getStandardListItemId("posture:forward-head"),
  };
  const rebalancingRecords = [
    buildRebalancingRecord({
      ...parentIds,
      phase: "pre",
      incorrectPostureIds: [posture],
    }),
    buildRebalancingRecord({
      ...parentIds,
      phase: "post",
      incorrectPostureIds: [],
    }),
  ];

  await applyExternalChange(() => account.seedRows({ rebalancingRecords }));
  await waitUntilSynced();

  expect(
    screen.getByLabelText("Rebalancing: Closed hip angle, arms closed: 1"),
  ).toBeVisible();
});

test("a step that is not recorded shows a dash", async () => {
  await renderOverview();

  expect(
    screen.getByLabelText(
      "Rebalancing: Open hip angle, arms closed: not recorded",
    ),
  ).toHaveTextContent("–");
});

test("Same as last copies the treatment postures and nothing else", async () => {
  const { pressButton, getSyncedSession } = await renderOverview({
    earlierSessions: [
      {
        date: "2027-01-02",
        treatmentPostureIds: ["seated"],
        homeExercises: "Walk daily",
      },
    ],
  });

  await pressButton("Same as last");

  expect(await getSyncedSession()).toMatchObject({
    treatmentPostureIds: ["seated"],
    homeExercises: "",
  });
});

test("the session's column summarises the overview", async () => {
  const { user, pressCheckbox } = await renderOverview();

  await pressCheckbox("Photo: Open hip angle, arms closed");
  await pressCheckbox("Seated");
  await pressCheckbox("Standing against the wall");
  await user.paste(screen.getByLabelText("Home exercises"), "Walk daily");
  await user.paste(
    screen.getByLabelText("Assessment overview"),
    "Anterior chain",
  );
  await user.goBack();

  expect(screen.getByText("Open hip angle, arms closed")).toBeVisible();
  expect(screen.getByText("Anterior chain")).toBeVisible();
  expect(screen.getByText("Standing against the wall · Seated")).toBeVisible();
  expect(screen.getByText("At home: Walk daily")).toBeVisible();
});
