import { expect } from "@playwright/test";

import { submitSignIn } from "../../playwright/account-steps";
import { getField, pressButton } from "../../playwright/controls";
import { injectApiFault } from "../../playwright/api-faults";
import { launchApp } from "../../playwright/launch-app";
import { scenario } from "../scenario";

const CREDENTIALS = {
  email: "therapist@example.com",
  password: "twelve-chars",
};

scenario("sign-in", async ({ page, captureScreen }) => {
  await launchApp(page);
  await getField(page, "Email").fill(CREDENTIALS.email);
  await getField(page, "Password").fill(CREDENTIALS.password);
  await getField(page, "Password").blur();
  await captureScreen("sign-in");

  for (const [fault, message, name] of [
    [401, "The email or the password is wrong.", "sign-in-refused"],
    ["unreachable", "Can't reach server", "sign-in-unreachable"],
    [429, "Too many attempts.", "sign-in-rate-limited"],
  ] as const) {
    const removeFault = await injectApiFault(page, "/auth/login", fault);
    await submitSignIn(page, CREDENTIALS);
    await expect(page.getByRole("alert")).toContainText(message);
    await captureScreen(name, { fullHeight: true });
    await removeFault();
  }
});

scenario("expired token", async ({ page, launchSignedIn, captureScreen }) => {
  await injectApiFault(page, "/sync", 401);
  await launchSignedIn("demo");
  await expect(page.getByText("Please sign in again.")).toBeVisible();
  await captureScreen("sign-in-expired", { fullHeight: true });

  await pressButton(page, "Remove");
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("remove-records");
});

scenario("registration", async ({ page, captureScreen }) => {
  await injectApiFault(page, "/auth/register", 409);
  await launchApp(page);
  await pressButton(page, "Create an account");
  await expect(page.getByText("At least 8 characters")).toBeVisible();
  await captureScreen("register");

  await getField(page, "Email").fill(CREDENTIALS.email);
  await getField(page, "Password").fill(CREDENTIALS.password);
  await pressButton(page, "Create account");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("register-refused");
});

scenario("password reset", async ({ page, captureScreen }) => {
  await injectApiFault(page, "/auth/reset/confirm", 400);
  await launchApp(page);
  await getField(page, "Email").fill(CREDENTIALS.email);
  await pressButton(page, "Forgot password?");
  await expect(page.getByText("Get a code by email")).toBeVisible();
  await captureScreen("reset-request");

  await pressButton(page, "I already have a code");
  await getField(page, "8-digit code").fill("4821 7730");
  await captureScreen("reset-code");

  await getField(page, "New password").fill(CREDENTIALS.password);
  await pressButton(page, "Save and sign in");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("reset-code-refused");
});
