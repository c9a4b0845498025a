import { screen } from "@testing-library/react-native";

import { advanceTime } from "../../../../dev/testing/advance-time";
import {
  editSurgeryHistory,
  renderSettings,
} from "../../account/__tests__/render-settings";
import { disconnectDevice, pressButton } from "../../auth/__tests__/form-steps";

const SLOW_EXPORT = { type: "delay", delayMs: 2_000, path: "/account/export" };

async function startExport(user) {
  await pressButton(user, "Export my data");
  await pressButton(user, "Export");
}

test("a double tap hands one ZIP file to the share sheet", async () => {
  const { user, services } = await renderSettings();
  await pressButton(user, "Export my data");

  await user.pressTwice(screen.getByRole("button", { name: "Export" }));

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { mimeType: "application/zip" },
  ]);
});

test("a slow download shows progress", async () => {
  const { user, server } = await renderSettings();
  server.setFault(SLOW_EXPORT);

  await startExport(user);

  expect(
    screen.getByRole("button", { name: "Downloading your data…" }),
  ).toBeBusy();
});

test("closing the sheet during the download shares nothing", async () => {
  const { user, server, services } = await renderSettings();
  server.setFault(SLOW_EXPORT);
  await startExport(user);

  await pressButton(user, "Close");
  await advanceTime(2_000);

  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test("an edit that awaits its retry is sent before the download", async () => {
  const app = await renderSettings();
  app.server.setFault({ type: "status", status: 500, path: "/patients" });
  await editSurgeryHistory(app, "Appendectomy");
  app.server.setFault(SLOW_EXPORT);

  await startExport(app.user);

  expect(app.account.getRows().patients[0].history.surgery).toBe(
    "Appendectomy",
  );
});

test("an edit that cannot be sent is named before anything is shared", async () => {
  const app = await renderSettings();
  app.server.setFault({ type: "status", status: 500, path: "/patients" });
  await editSurgeryHistory(app, "Appendectomy");

  await startExport(app.user);

  expect(screen.getByText("1 unsent edit")).toBeVisible();
  expect(app.services.shareSheet.sharedFiles).toEqual([]);
});

test("offline, Export is disabled with the reason", async () => {
  const { user } = await renderSettings({ prepareDevice: disconnectDevice });

  await pressButton(user, "Export my data");

  expect(screen.getByText(/Connect to export your data/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Export" })).toBeDisabled();
});

test("Retry after a failed download shares the file", async () => {
  const { user, server, services } = await renderSettings();
  server.setFault({
    type: "status",
    status: 500,
    path: "/account/export",
    requestCount: 1,
  });
  await startExport(user);

  await pressButton(user, "Retry");

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

test("the file can be shared again after the share sheet failed", async () => {
  const { user, services } = await renderSettings();
  services.shareSheet.setFailing(true);
  await startExport(user);
  services.shareSheet.setFailing(false);

  await pressButton(user, "Share file");

  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});
