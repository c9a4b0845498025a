import { screen } from "@testing-library/react-native";

import {
  buildConflict,
  buildMedicalHistory,
  buildPatient,
} from "../../../../dev/fakes/row-factories";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";

async function renderConflict() {
  const patient = buildPatient({
    notes: "Prefers mornings",
    history: buildMedicalHistory({ surgery: "None" }),
  });
  const conflict = buildConflict({
    recordId: patient.id,
    discardedValues: {
      notes: "Prefers evenings",
      "history.surgery": "Caesarean section",
    },
  });
  const app = await renderSignedInApp({
    rows: { patients: [patient], conflicts: [conflict] },
  });
  await openScreen("Review");
  return app;
}

test("both versions are shown as selectable text", async () => {
  await renderConflict();

  expect(screen.getByText("Prefers mornings")).toHaveProp("selectable", true);
  expect(screen.getByText("Prefers evenings")).toHaveProp("selectable", true);
});

test("every field needs a choice", async () => {
  const { user } = await renderConflict();

  await user.press(screen.getByRole("radio", { name: /Prefers mornings/ }));

  expect(
    screen.getByRole("button", { name: "Keep these versions" }),
  ).toBeDisabled();
});

test("each field keeps its chosen version", async () => {
  const { user, account, waitUntilSynced } = await renderConflict();

  await user.press(screen.getByRole("radio", { name: /Prefers mornings/ }));
  await user.press(screen.getByRole("radio", { name: /Caesarean section/ }));
  await user.press(screen.getByRole("button", { name: "Keep these versions" }));
  await waitUntilSynced();

  expect(account.getRows()).toMatchObject({
    patients: [
      { notes: "Prefers mornings", history: { surgery: "Caesarean section" } },
    ],
    conflicts: [],
  });
  expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
});

test("the patient list marks the patient and leads to the review list", async () => {
  const patient = buildPatient();
  const { user } = await renderSignedInApp({
    rows: {
      patients: [patient],
      conflicts: [buildConflict({ recordId: patient.id })],
    },
  });
  expect(screen.getByText("1 change needs your review")).toBeOnTheScreen();
  expect(screen.getByText("Needs review")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Review" }));

  expect(screen.getByText("Discarded note")).toBeOnTheScreen();
});
