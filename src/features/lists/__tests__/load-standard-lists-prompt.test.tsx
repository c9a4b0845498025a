import { screen } from "@testing-library/react-native";

import { buildPatient } from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import { submitName } from "./render-lists";

async function renderEmptyPicker() {
  const patient = buildPatient();
  const app = await renderSignedInApp({ rows: { patients: [patient] } });
  await openScreen("CycleForm", { patientId: patient.id });
  return app;
}

test("an empty picker loads the standard lists in one tap", async () => {
  const { user } = await renderEmptyPicker();

  await user.press(getButton("Load standard GPR lists"));

  expect(screen.getByRole("checkbox", { name: "Lumbar" })).toBeOnTheScreen();
});

test("an empty picker leads to its list, and offers what is added there", async () => {
  const { user } = await renderEmptyPicker();

  await user.press(getButton("Write my own list"));
  await user.press(getButton("Add body area"));
  await submitName(user, "Jaw");
  await user.goBack();

  expect(screen.getByRole("checkbox", { name: "Jaw" })).toBeOnTheScreen();
});
