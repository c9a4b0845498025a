import { expect } from "@playwright/test";

import { openSettings } from "../../playwright/account-steps";
import { getField, pressButton } from "../../playwright/controls";
import { enableCondition } from "../../playwright/conditions";
import { scenario } from "../scenario";

scenario.beforeEach(async ({ page, launchSignedIn }) => {
  await launchSignedIn("demo");
  await expect(page.getByText("Giulia Marchetti")).toBeVisible();
  await openSettings(page);
});

scenario("profile and sign-out", async ({ page, captureScreen }) => {
  await pressButton(page, "Sign out");
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("sign-out");
  await pressButton(page, "Cancel");

  await pressButton(page, /demo@example.com/);
  await expect(getField(page, "Name")).toBeVisible();
  await captureScreen("profile", { fullHeight: true });

  await enableCondition(page, "offline");
  await getField(page, "Name").fill(
    "Maria Antonietta Valentina de Albuquerque Montefiore",
  );
  await getField(page, "Practice").fill(
    "Centro di Fisioterapia, Rieducazione Posturale e Riabilitazione Sportiva San Frediano",
  );
  await pressButton(page, "Save");
  await expect(page.getByText("Profile saved.")).toBeVisible();
  await captureScreen("profile-long-text");

  await pressButton(page, "Sign out");
  await expect(page.getByText("1 unsent edit")).toBeVisible();
  await captureScreen("sign-out-unsent");
});

scenario("password change", async ({ page, captureScreen }) => {
  await pressButton(page, "Change password");
  await expect(getField(page, "Current password")).toBeVisible();
  await captureScreen("change-password");

  await getField(page, "New password").fill("short");
  await pressButton(page, "Change password");
  await expect(page.getByRole("alert")).toHaveCount(2);
  await captureScreen("change-password-invalid");
});

scenario("account deletion", async ({ page, captureScreen }) => {
  await pressButton(page, "Delete account");
  await expect(getField(page, "Password")).toBeVisible();
  await captureScreen("delete-account", { fullHeight: true });

  await getField(page, "Password").fill("never-submitted");
  await pressButton(page, "Delete my account");
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("delete-account-confirmation");
});
