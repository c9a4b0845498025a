import { screen } from "@testing-library/react-native";

import {
  fillFields,
  pressButton,
  queryHeading,
} from "../../auth/__tests__/form-steps";
import { renderSettings } from "./render-settings";

async function submitPasswordChange(user, currentPassword) {
  await pressButton(user, "Change password");
  await fillFields({
    "Current password": currentPassword,
    "New password": "a new password",
  });
  await pressButton(user, "Change password");
}

test("a password change returns to Settings with a confirmation", async () => {
  const { user } = await renderSettings();

  await submitPasswordChange(user, "correct-password");

  expect(queryHeading("Settings")).toBeVisible();
  expect(screen.getByText("Password changed.")).toBeVisible();
});

test("this device stays signed in after a restart", async () => {
  const { user, restartApp, waitUntilSynced } = await renderSettings();
  await submitPasswordChange(user, "correct-password");

  await restartApp();
  await waitUntilSynced();

  expect(queryHeading("Patients")).toBeVisible();
});

test("a wrong current password shows an inline refusal", async () => {
  const { user } = await renderSettings();

  await submitPasswordChange(user, "wrong-password");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "This isn’t your current password.",
  );
});
