import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { renderPatientList } from "../../account/__tests__/render-settings";
import { pressButton, submitSignIn } from "../../auth/__tests__/form-steps";

/** Later prompts are cancelled, so a locked app stays locked until `unlockApp`. */
export async function renderWithLockEnabled(options) {
  const app = await renderPatientList(options);
  await pressButton(app.user, "Turn on lock");
  app.services.deviceAuthenticator.setResult("cancelled");
  return app;
}

export async function suspendApp({ appLifecycle, clock }, durationMs) {
  await applyExternalChange(() => appLifecycle.setState("background"));
  clock.advanceTime(durationMs);
  await applyExternalChange(() => appLifecycle.setState("foreground"));
}

export function lockApp(services) {
  return suspendApp(services, 60_000);
}

export function unlockApp({ user, services }) {
  services.deviceAuthenticator.setResult("authenticated");
  return pressButton(user, "Unlock");
}

export async function signInFromLock(user, credentials) {
  await pressButton(user, "Sign in with password");
  await pressButton(user, "Go to sign-in");
  await submitSignIn(user, credentials);
}
