import { screen } from "@testing-library/react-native";

import {
  buildConflict,
  buildPatient,
} from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { openScreen } from "../../../../dev/testing/render-app";
import {
  disconnectDevice,
  pressButton,
  queryHeading,
} from "../../auth/__tests__/form-steps";
import { editOffline, importPhoto } from "../../review/__tests__/edit-offline";
import {
  editSurgeryHistory,
  getStoredText,
  renderSettings,
} from "./render-settings";

async function renderUnsentWarning() {
  const app = await renderSettings({ prepareDevice: disconnectDevice });
  await editSurgeryHistory(app, "Appendectomy");
  await pressButton(app.user, "Sign out");
  return app;
}

test("a confirmed sign-out erases the records from the device", async () => {
  const { user, services } = await renderSettings();
  await pressButton(user, "Sign out");

  await pressButton(user, "Sign out");

  expect(queryHeading("Sign in")).toBeVisible();
  expect(getStoredText(services)).not.toContain("Marchetti");
});

test("the warning names an unsent edit", async () => {
  await renderUnsentWarning();

  expect(queryHeading("Sign out and lose changes?")).toBeVisible();
  expect(screen.getByText("1 unsent edit")).toBeVisible();
});

test("the warning names an edit that the server refused", async () => {
  const app = await renderSettings();
  app.server.setFault({ type: "status", status: 422, path: "/patients" });
  await editSurgeryHistory(app, "Appendectomy");
  await app.waitUntilSynced();

  await pressButton(app.user, "Sign out");

  expect(screen.getByText("1 change to review")).toBeVisible();
});

test("the warning names an unsent image", async () => {
  const app = await renderSettings();
  await editOffline(app, (runtime) =>
    importPhoto(app, runtime, app.patient.id),
  );
  await openScreen("Tabs", { screen: "Settings" });

  await pressButton(app.user, "Sign out");

  expect(screen.getByText("1 unsent image")).toBeVisible();
});

test("a conflict, which the server holds, causes no warning", async () => {
  const patient = buildPatient();
  const conflicts = [buildConflict({ recordId: patient.id })];
  const { user } = await renderSettings({
    rows: { patients: [patient], conflicts },
  });

  await pressButton(user, "Sign out");

  expect(queryHeading("Sign out?")).toBeVisible();
});

test("the warning clears once the edit is sent", async () => {
  const { services, waitUntilSynced } = await renderUnsentWarning();

  await applyExternalChange(() => services.networkStatus.setOnline(true));
  await waitUntilSynced();

  expect(queryHeading("Sign out?")).toBeVisible();
});

test("erasing is disabled until the loss is accepted", async () => {
  await renderUnsentWarning();

  expect(
    screen.getByRole("button", { name: "Erase and sign out" }),
  ).toBeDisabled();
});

test("the warning leads to the sync status", async () => {
  const { user } = await renderUnsentWarning();

  await pressButton(user, "See sync status");

  expect(screen.getByText("Unsent edits")).toBeVisible();
});

test("accepting the loss erases the unsent edit", async () => {
  const { user, services } = await renderUnsentWarning();
  await user.press(
    screen.getByRole("checkbox", { name: "I don’t need these changes" }),
  );

  await pressButton(user, "Erase and sign out");

  expect(getStoredText(services)).not.toContain("Appendectomy");
});

test("a storage failure says that the user is still signed in", async () => {
  const { user, services } = await renderSettings();
  await pressButton(user, "Sign out");
  services.keyValueStorage.setWritesFailing(true);

  await pressButton(user, "Sign out");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Couldn’t clear this device. You are still signed in.",
  );
});
