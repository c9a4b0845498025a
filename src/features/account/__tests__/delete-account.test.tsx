import { screen } from "@testing-library/react-native";

import {
  disconnectDevice,
  fillFields,
  pressButton,
  queryHeading,
} from "../../auth/__tests__/form-steps";
import { getStoredText, renderSettings } from "./render-settings";

async function requestDeletion(user, password) {
  await pressButton(user, "Delete account");
  await fillFields({ Password: password });
  await pressButton(user, "Delete my account");
}

test("a confirmed deletion removes the account from the server and the device", async () => {
  const { user, server, services } = await renderSettings();
  await requestDeletion(user, "correct-password");

  await pressButton(user, "Delete everything");

  expect(queryHeading("Sign in")).toBeVisible();
  expect(server.hasAccount("therapist@example.com")).toBe(false);
  expect(getStoredText(services)).not.toContain("Marchetti");
});

test("cancelling the confirmation keeps the account", async () => {
  const { user, server } = await renderSettings();
  await requestDeletion(user, "correct-password");

  await pressButton(user, "Cancel");

  expect(server.hasAccount("therapist@example.com")).toBe(true);
});

test("a wrong password shows an inline refusal", async () => {
  const { user } = await renderSettings();
  await requestDeletion(user, "wrong-password");

  await pressButton(user, "Delete everything");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "This isn’t your current password.",
  );
});

test("an offline attempt keeps the device's records", async () => {
  const { user, services } = await renderSettings({
    prepareDevice: disconnectDevice,
  });
  await requestDeletion(user, "correct-password");

  await pressButton(user, "Delete everything");

  expect(screen.getByRole("alert")).toHaveTextContent("Can't reach server");
  expect(getStoredText(services)).toContain("Marchetti");
});
