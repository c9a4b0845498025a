import { screen } from "@testing-library/react-native";

import { buildPatient } from "../../../dev/fakes/row-factories";
import { renderSignedInApp } from "../../../dev/testing/render-app";

test("AC1: a fresh account opens on the empty state", async () => {
  await renderSignedInApp();

  expect(
    screen.getByRole("heading", { name: "No patients yet" }),
  ).toBeOnTheScreen();
});

test("AC3: a cycle with the body area Lumbar shows in the patient detail", async () => {
  const { user } = await renderSignedInApp({
    rows: { patients: [buildPatient()] },
  });
  await user.press(screen.getByRole("button", { name: /Giulia Marchetti/ }));

  await user.press(screen.getByRole("button", { name: "Add cycle" }));
  await user.press(
    screen.getByRole("button", { name: "Load standard GPR lists" }),
  );
  await user.press(screen.getByRole("checkbox", { name: "Lumbar" }));
  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(
    screen.getByRole("heading", { name: "Giulia Marchetti" }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Lumbar/ })).toHaveTextContent(
    /Since 9 Jan 2027/,
  );
});
