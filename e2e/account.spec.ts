import { expect } from "@playwright/test";

import { openSettings, submitSignIn } from "../dev/playwright/account-steps";
import { registerAccount } from "../dev/playwright/accounts";
import { getField, pressButton } from "../dev/playwright/controls";
import { waitForEmailText } from "../dev/playwright/emails";
import { test } from "../dev/playwright/fixtures";
import { launchApp } from "../dev/playwright/launch-app";

const NEW_PASSWORD = "a brand new password";
const SIGN_IN_REFUSAL = "The email or the password is wrong.";

test("the emailed code sets a new password and signs in", async ({
  page,
  secondPage,
}) => {
  const { email } = await registerAccount();
  await launchApp(page);
  await getField(page, "Email").fill(email);
  await pressButton(page, "Forgot password?");
  await pressButton(page, "Send code");

  const [code] = (await waitForEmailText(email)).match(/\b\d{4} ?\d{4}\b/);
  await getField(page, "8-digit code").fill(` ${code} `);
  await getField(page, "New password").fill(NEW_PASSWORD);
  await pressButton(page, "Save and sign in");

  await expect(page.getByText("No patients yet")).toBeVisible();
  await launchApp(secondPage);
  await submitSignIn(secondPage, { email, password: NEW_PASSWORD });
  await expect(secondPage.getByText("No patients yet")).toBeVisible();
});

test("a password change signs the other device out", async ({
  page,
  secondPage,
}) => {
  const account = await registerAccount();
  await launchApp(secondPage);
  await submitSignIn(secondPage, account);
  await expect(secondPage.getByText("No patients yet")).toBeVisible();
  await launchApp(page, account);

  await openSettings(page);
  await pressButton(page, "Change password");
  await getField(page, "Current password").fill(account.password);
  await getField(page, "New password").fill(NEW_PASSWORD);
  await pressButton(page, "Change password");

  await expect(page.getByText("Password changed.")).toBeVisible();
  await expect(secondPage.getByText("Please sign in again.")).toBeVisible();
  await submitSignIn(secondPage, account);
  await expect(secondPage.getByRole("alert")).toHaveText(SIGN_IN_REFUSAL);
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("a deleted account can no longer sign in", async ({ page }) => {
  const account = await registerAccount();
  await launchApp(page, account);

  await openSettings(page);
  await pressButton(page, "Delete account");
  await getField(page, "Password").fill(account.password);
  await pressButton(page, "Delete my account");
  await pressButton(page, "Delete everything");

  await submitSignIn(page, account);
  await expect(page.getByRole("alert")).toHaveText(SIGN_IN_REFUSAL);
});
