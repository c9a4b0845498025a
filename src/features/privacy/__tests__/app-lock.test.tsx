import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";

import {
  advanceTime,
  applyExternalChange,
} from "../../../../dev/testing/advance-time";
import { openScreen } from "../../../../dev/testing/render-app";
import {
  editSurgeryHistory,
  renderPatientList,
} from "../../account/__tests__/render-settings";
import {
  fillFields,
  pressButton,
  queryHeading,
} from "../../auth/__tests__/form-steps";
import { recordRestartTexts } from "../../auth/__tests__/record-launch";
import {
  lockApp,
  renderWithLockEnabled,
  signInFromLock,
  suspendApp,
  unlockApp,
} from "./render-lock";

const LOCK_TITLE = "Aplomb is locked";

describe("locking", () => {
  test("no commit of a launch shows a patient", async () => {
    const { services } = await renderWithLockEnabled();

    const texts = await recordRestartTexts(services);

    expect(texts).toContain(LOCK_TITLE);
    expect(texts).not.toContain("Giulia Marchetti");
  });

  test("a launch prompts without a tap", async () => {
    const { services, restartApp } = await renderWithLockEnabled();
    services.deviceAuthenticator.setResult("authenticated");

    await restartApp();

    expect(await screen.findByText("Giulia Marchetti")).toBeVisible();
    expect(
      services.deviceAuthenticator.prompts.map(({ title }) => title),
    ).toEqual(["Turn on the app lock", "Unlock Aplomb"]);
  });

  test.each([
    [59_000, "Patients"],
    [60_000, LOCK_TITLE],
    [-1_000, LOCK_TITLE],
  ])(
    "%i ms in the background leads to %j",
    async (durationMs, expectedTitle) => {
      const { services } = await renderWithLockEnabled();

      await suspendApp(services, durationMs);

      expect(screen.getByRole("heading")).toHaveTextContent(expectedTitle);
    },
  );

  test("the records are hidden as soon as the app leaves the foreground", async () => {
    const { services } = await renderWithLockEnabled();

    await applyExternalChange(() =>
      services.appLifecycle.setState("background"),
    );

    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  test("an app without the lock stays open", async () => {
    const { services } = await renderPatientList();

    await suspendApp(services, 3_600_000);

    expect(screen.getByText("Giulia Marchetti")).toBeVisible();
  });

  test("the keyboard is dismissed", async () => {
    const { services } = await renderWithLockEnabled();
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await lockApp(services);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe("while locked", () => {
  test.each(["failed", new Error("keychain unavailable")])(
    "the outcome %s keeps the lock",
    async (outcome) => {
      const { services } = await renderWithLockEnabled();
      services.deviceAuthenticator.setResult(outcome);

      await lockApp(services);

      expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t confirm/);
      expect(screen.queryByText("Giulia Marchetti")).toBeNull();
    },
  );

  test("Retry after a crash shows the lock, also after a password sign-in", async () => {
    const { user, account, services } = await renderWithLockEnabled();
    await lockApp(services);
    await signInFromLock(user, account);
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => {});
    jest.spyOn(Keyboard, "dismiss").mockImplementationOnce(() => {
      throw new Error("injected failure");
    });
    await lockApp(services);

    await pressButton(user, "Retry");

    expect(screen.getByRole("heading")).toHaveTextContent(LOCK_TITLE);
  });

  test("an open sheet is hidden", async () => {
    const { user, services } = await renderWithLockEnabled();
    await openScreen("Tabs", { screen: "Settings" });
    await pressButton(user, "Sign out");

    await lockApp(services);

    expect(screen.getByRole("heading")).toHaveTextContent(LOCK_TITLE);
  });

  test("a password change that completes is neither announced nor unlocks", async () => {
    const { user, server, services } = await renderWithLockEnabled();
    await openScreen("ChangePassword");
    await fillFields({
      "Current password": "correct-password",
      "New password": "a new password",
    });
    server.setFault({ type: "delay", delayMs: 2_000, path: "/account" });
    await pressButton(user, "Change password");
    await lockApp(services);
    const announceText = jest
      .spyOn(AccessibilityInfo, "announceForAccessibility")
      .mockClear();

    await advanceTime(2_000);

    expect(
      screen.getByText("Password changed.", { includeHiddenElements: true }),
    ).not.toBeVisible();
    expect(announceText).not.toHaveBeenCalled();
  });

  test("Android's back button does not reach the hidden screen", async () => {
    const app = await renderWithLockEnabled();
    await openScreen("Profile");
    jest.replaceProperty(Platform, "OS", "android");
    await lockApp(app.services);

    await app.user.goBack();
    await unlockApp(app);

    expect(screen.getByLabelText("Practice")).toBeVisible();
  });
});

describe("unlocking", () => {
  test("a form keeps its unsaved text", async () => {
    const app = await renderWithLockEnabled();
    await openScreen("PatientForm", {});
    await fillFields({ "First name": "Inês" });
    await lockApp(app.services);

    await unlockApp(app);

    expect(screen.getByLabelText("First name")).toHaveDisplayValue("Inês");
  });

  test("signing in again opens the app and sends the unsent edit", async () => {
    const app = await renderWithLockEnabled();
    const { user, account, server, services } = app;
    server.setFault({ type: "network-error" });
    await editSurgeryHistory(app, "Appendectomy");
    await lockApp(services);
    server.setFault(null);

    await signInFromLock(user, account);
    await app.waitUntilSynced();

    expect(queryHeading("Patients")).toBeVisible();
    expect(account.getRows().patients[0].history.surgery).toBe("Appendectomy");
  });
});
