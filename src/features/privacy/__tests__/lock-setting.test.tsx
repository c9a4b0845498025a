import { screen } from "@testing-library/react-native";

import { renderSignedInApp } from "../../../../dev/testing/render-app";
import {
  renderPatientList,
  renderSettings,
} from "../../account/__tests__/render-settings";
import { fillFields, pressButton } from "../../auth/__tests__/form-steps";

const OFFER_TITLE = "Protect your patients’ records";

function getLockSwitch() {
  return screen.getByRole("switch", { name: "App lock" });
}

describe("the offer", () => {
  test("is absent without a patient", async () => {
    await renderSignedInApp();

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test("appears with the first patient", async () => {
    await renderPatientList();

    expect(screen.getByText(OFFER_TITLE)).toBeVisible();
  });

  test("stays dismissed after a restart", async () => {
    const { user, restartApp } = await renderPatientList();
    await pressButton(user, "Not now");

    await restartApp();

    expect(screen.getByText("Giulia Marchetti")).toBeVisible();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe("turning the lock on", () => {
  test.each([
    ["authenticated", true],
    ["cancelled", false],
    [new Error("keychain unavailable"), false],
  ])("the outcome %s sets the switch to %s", async (outcome, checked) => {
    const { user, services } = await renderSettings();
    services.deviceAuthenticator.setResult(outcome);

    await user.press(getLockSwitch());

    expect(screen.getByRole("switch", { checked })).toBeVisible();
  });

  test("a device without a passcode gets an explanation", async () => {
    const { user, services } = await renderSettings();
    services.deviceAuthenticator.setAvailable(false);

    await user.press(getLockSwitch());

    expect(screen.getByText(/Set a passcode or fingerprint/)).toBeVisible();
  });

  test("a failed storage write leaves the switch off", async () => {
    const { user, services } = await renderSettings();
    services.keyValueStorage.setWritesFailing(true);

    await user.press(getLockSwitch());

    expect(getLockSwitch()).not.toBeChecked();
  });
});

describe("turning the lock off", () => {
  async function renderDisableAttempt(promptOutcome) {
    const app = await renderSettings();
    await app.user.press(getLockSwitch());
    app.services.deviceAuthenticator.setResult(promptOutcome);
    await app.user.press(getLockSwitch());
    return app;
  }

  test("succeeds after authentication", async () => {
    const { services } = await renderDisableAttempt("authenticated");

    expect(getLockSwitch()).not.toBeChecked();
    expect(services.deviceAuthenticator.isEnabled()).toBe(false);
  });

  test("a cancelled prompt keeps it on", async () => {
    await renderDisableAttempt("cancelled");

    expect(getLockSwitch()).toBeChecked();
  });

  test("the account's password replaces a failed prompt", async () => {
    const { user } = await renderDisableAttempt("failed");

    await fillFields({ Password: "correct-password" });
    await pressButton(user, "Turn off app lock");

    expect(getLockSwitch()).not.toBeChecked();
  });

  test("a wrong password keeps it on", async () => {
    const { user } = await renderDisableAttempt("failed");

    await fillFields({ Password: "wrong-password" });
    await pressButton(user, "Turn off app lock");
    await pressButton(user, "Close");

    expect(getLockSwitch()).toBeChecked();
  });
});
