import { screen, within } from "@testing-library/react-native";

import { buildCycle, buildPatient } from "../../../dev/fakes/row-factories";
import { openScreen, renderSignedInApp } from "../../../dev/testing/render-app";

function getRetractionColumn() {
  return screen.getByRole("button", { name: /^Retractions local exam/ });
}

test("AC4: the retraction column lists two cells highlighted in the cervical table", async () => {
  const patient = buildPatient();
  const cycle = buildCycle({ patientId: patient.id });
  const { user } = await renderSignedInApp({
    rows: { patients: [patient], cycles: [cycle] },
  });
  await openScreen("CycleDetail", { patientId: patient.id, cycleId: cycle.id });

  await user.press(screen.getByRole("button", { name: "Add session" }));
  await user.press(getRetractionColumn());
  await user.press(screen.getByRole("tab", { name: "Cervical" }));
  await user.press(screen.getByRole("checkbox", { name: "Forward head" }));
  await user.press(screen.getByRole("checkbox", { name: "Head tilted left" }));
  await user.goBack();

  const column = within(getRetractionColumn());
  expect(column.getByText("Cervical: Forward head")).toBeVisible();
  expect(column.getByText("Cervical: Head tilted left")).toBeVisible();
});
