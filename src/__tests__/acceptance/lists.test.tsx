import { screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildListItem,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../../../dev/fakes/row-factories";
import { openScreen, renderSignedInApp } from "../../../dev/testing/render-app";

const position = buildListItem({ kind: "position", name: "Seated" });
const usedPosture = buildListItem({ kind: "posture", name: "Forward head" });
const unusedPosture = buildListItem({ kind: "posture", name: "Tilted pelvis" });
const patient = buildPatient();
const patientId = patient.id;
const cycle = buildCycle({ patientId });
const oldSession = buildSession({
  patientId,
  cycleId: cycle.id,
  date: "2027-01-02",
});
const newSession = buildSession({
  patientId,
  cycleId: cycle.id,
  date: "2027-01-09",
});

async function renderPostureSheet() {
  const app = await renderSignedInApp({
    rows: {
      listItems: [position, usedPosture, unusedPosture],
      patients: [patient],
      cycles: [cycle],
      sessions: [oldSession, newSession],
      rebalancingRecords: [
        buildRebalancingRecord({
          patientId,
          sessionId: oldSession.id,
          incorrectPostureIds: [
            { positionId: position.id, postureId: usedPosture.id },
          ],
        }),
      ],
    },
  });
  await app.user.press(screen.getByRole("tab", { name: "Settings" }));
  await app.user.press(screen.getByRole("button", { name: /^Postures/ }));
  await app.user.press(screen.getByRole("button", { name: "Forward head" }));
  return app;
}

test("AC8: a renamed posture has its new name on an existing rebalancing card", async () => {
  const { user } = await renderPostureSheet();

  await user.paste(screen.getByLabelText("Name"), "Protracted head");
  await user.press(screen.getByRole("button", { name: "Save" }));
  await openScreen("Rebalancing", {
    patientId,
    sessionId: oldSession.id,
    initialTab: "pre",
  });

  expect(
    screen.getByRole("checkbox", { name: /Protracted head/ }),
  ).toBeChecked();
  expect(screen.queryByText("Forward head")).toBeNull();
});

test("AC9: a deleted posture leaves the pickers and stays in the old session", async () => {
  const { user } = await renderPostureSheet();

  await user.press(screen.getByRole("button", { name: "Delete" }));

  await openScreen("Rebalancing", {
    patientId,
    sessionId: newSession.id,
    initialTab: "pre",
  });
  expect(
    screen.getByRole("checkbox", { name: /Tilted pelvis/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: /Forward head/ })).toBeNull();
  await user.goBack();
  await openScreen("Rebalancing", {
    patientId,
    sessionId: oldSession.id,
    initialTab: "pre",
  });
  expect(screen.getByRole("checkbox", { name: /Forward head/ })).toBeChecked();
});
