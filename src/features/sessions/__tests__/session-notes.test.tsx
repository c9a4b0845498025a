import { screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { renderSession } from "./render-session";

function typeNote(user, text) {
  return user.type(screen.getByLabelText("Session notes"), text, {
    skipBlur: true,
  });
}

test("a note survives going back at once and killing the offline app", async () => {
  const { user, services, pressButton, restartApp, openSession } =
    await renderSession();
  await applyExternalChange(() => services.networkStatus.setOnline(false));
  await pressButton(/^Notes/);

  await typeNote(user, "Slept well");
  await user.goBack();
  await restartApp();
  await openSession();

  expect(screen.getByText("Slept well")).toBeVisible();
});

test("the header says Saved only after the typed note is stored", async () => {
  const { user, pressButton } = await renderSession();
  await pressButton(/^Notes/);

  await typeNote(user, "Ok");

  expect(screen.getByRole("status", { name: "Saving" })).toBeVisible();
  expect(await screen.findByRole("status", { name: "Saved" })).toBeVisible();
});

test("the cycle's earlier notes show with their session", async () => {
  const { pressButton } = await renderSession({
    earlierSessions: [
      { date: "2026-12-19", notes: "Check the left hip" },
      { date: "2027-01-02" },
    ],
  });

  await pressButton(/^Notes/);

  expect(screen.getByText(/^Session \d · /)).toHaveTextContent(
    "Session 1 · 19 Dec 2026",
  );
  expect(screen.getByText("Check the left hip")).toBeVisible();
});
