import { advanceTime } from "../../../../dev/testing/advance-time";
import { openScreen } from "../../../../dev/testing/render-app";
import { pressButton, queryHeading } from "../../auth/__tests__/form-steps";
import {
  lockApp,
  renderWithLockEnabled,
  signInFromLock,
  unlockApp,
} from "./render-lock";

const TASK_DURATION_MS = 2_000;

/** Locks the app after `startTask`, and lets the task finish under the lock. */
async function renderInterruptedTask(startTask) {
  const app = await renderWithLockEnabled();
  await startTask(app);
  await lockApp(app.services);
  await advanceTime(TASK_DURATION_MS);
  return app;
}

async function startPhoto({ user, services, patient }) {
  await openScreen("PatientDetail", { patientId: patient.id });
  services.imagePicker.enqueueSelection(
    new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS, ["photo"])),
  );
  await pressButton(user, "Add image");
  await pressButton(user, "Take photo");
}

async function startReport({ user, services, patient }) {
  await openScreen("PatientDetail", { patientId: patient.id });
  services.pdfGenerator.enqueueOutcome({ delayMs: TASK_DURATION_MS });
  await pressButton(user, "Email report");
}

async function startExport({ user, server }) {
  await openScreen("Tabs", { screen: "Settings" });
  server.setFault({
    type: "delay",
    delayMs: TASK_DURATION_MS,
    path: "/account/export",
  });
  await pressButton(user, "Export my data");
  await pressButton(user, "Export");
}

test("a photo that arrives under the lock is stored and uploaded", async () => {
  const { account, waitUntilSynced } = await renderInterruptedTask(startPhoto);

  await waitUntilSynced();

  expect(account.getRows().images).toHaveLength(1);
});

test("a report opens in the mail composer only after unlocking", async () => {
  const app = await renderInterruptedTask(startReport);
  expect(app.services.mailComposer.drafts).toEqual([]);

  await unlockApp(app);

  expect(app.services.mailComposer.drafts).toHaveLength(1);
});

test("an export opens in the share sheet only after unlocking", async () => {
  const app = await renderInterruptedTask(startExport);
  expect(app.services.shareSheet.sharedFiles).toEqual([]);

  await unlockApp(app);

  expect(app.services.shareSheet.sharedFiles).toHaveLength(1);
});

test("a deferred export never opens for another user", async () => {
  const { user, server, services } = await renderInterruptedTask(startExport);

  await signInFromLock(
    user,
    server.createAccount({ email: "luc@example.com" }),
  );

  expect(queryHeading("Patients")).toBeVisible();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});
