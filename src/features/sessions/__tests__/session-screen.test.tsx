import { fireEvent, screen } from "@testing-library/react-native";

import { buildConflict } from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { renderSession } from "./render-session";

async function changeDate(pressButton, date) {
  await pressButton("More actions");
  await pressButton("Change date");
  fireEvent.changeText(screen.getByLabelText("Picked date"), date);
  await pressButton("Confirm date");
}

test("the header has the session's number, patient and date", async () => {
  await renderSession({ earlierSessions: [{ date: "2027-01-02" }] });

  expect(screen.getByRole("heading", { name: "Session 2" })).toBeVisible();
  expect(screen.getByText("Giulia Marchetti · 9 Jan 2027")).toBeVisible();
});

test("the patient's precautions show on the session", async () => {
  await renderSession({ patient: { precautions: "L5–S1 disc herniation" } });

  expect(screen.getByText("Precaution: L5–S1 disc herniation")).toBeVisible();
});

test("a changed date reaches the server", async () => {
  const { pressButton, getSyncedSession } = await renderSession();

  await changeDate(pressButton, "2026-12-30");

  expect(await getSyncedSession()).toMatchObject({ date: "2026-12-30" });
});

test("a session moved before another is renumbered", async () => {
  const { pressButton } = await renderSession({
    earlierSessions: [{ date: "2027-01-02" }],
  });

  await changeDate(pressButton, "2026-12-30");

  expect(screen.getByRole("heading", { name: "Session 1" })).toBeVisible();
});

test("Undo restores the session's date", async () => {
  const { pressButton, getSyncedSession } = await renderSession();
  await changeDate(pressButton, "2026-12-30");

  await pressButton("Undo");

  expect(await getSyncedSession()).toMatchObject({ date: "2027-01-09" });
});

test("a date within the cycle keeps the cycle's start date", async () => {
  const { pressButton, getSyncedCycle } = await renderSession();

  await changeDate(pressButton, "2026-12-30");

  expect(await getSyncedCycle()).toMatchObject({ startDate: "2026-12-01" });
});

test("a date before the cycle moves the cycle's start date", async () => {
  const { pressButton, getSyncedCycle } = await renderSession();

  await changeDate(pressButton, "2026-11-20");

  expect(
    screen.getByText("Session and cycle start moved to 20 Nov 2026."),
  ).toBeOnTheScreen();
  expect(await getSyncedCycle()).toMatchObject({ startDate: "2026-11-20" });
});

test("Undo restores the cycle's start date", async () => {
  const { pressButton, getSyncedCycle } = await renderSession();
  await changeDate(pressButton, "2026-11-20");

  await pressButton("Undo");

  expect(await getSyncedCycle()).toMatchObject({ startDate: "2026-12-01" });
});

test("the deletion sheet names the session's number and date", async () => {
  const { pressButton } = await renderSession({
    earlierSessions: [{ date: "2027-01-02" }],
  });

  await pressButton("More actions");
  await pressButton("Delete session");

  expect(screen.getByText("Delete session 2 (9 Jan 2027)?")).toBeOnTheScreen();
});

test("a confirmed deletion removes the session and leaves its screen", async () => {
  const { pressButton, getSyncedSession } = await renderSession();
  await pressButton("More actions");
  await pressButton("Delete session");

  await pressButton("Delete session");

  expect(screen.getByRole("heading", { name: "Patients" })).toBeVisible();
  expect(await getSyncedSession()).toBeUndefined();
});

test("a cancelled deletion keeps the session", async () => {
  const { pressButton, getSyncedSession } = await renderSession();
  await pressButton("More actions");
  await pressButton("Delete session");

  await pressButton("Cancel");

  expect(await getSyncedSession()).toBeDefined();
});

test("a session that another device deletes says so", async () => {
  const { account, session, waitUntilSynced } = await renderSession();

  await applyExternalChange(() => account.deleteRow("sessions", session.id));
  await waitUntilSynced();

  expect(screen.getByText("This session was deleted")).toBeVisible();
});

test("a session with a conflict links to the review list", async () => {
  const { account, session, waitUntilSynced } = await renderSession();
  const conflict = buildConflict({
    collection: "sessions",
    recordId: session.id,
    patientId: session.patientId,
  });

  await applyExternalChange(() => account.seedRows({ conflicts: [conflict] }));
  await waitUntilSynced();

  expect(screen.getByRole("button", { name: "Review" })).toBeVisible();
});

test("records that could not be read load after Retry", async () => {
  const { services, restartApp, openSession, pressButton } =
    await renderSession();
  await restartApp();
  services.keyValueStorage.setReadsFailing(true);
  await openSession();
  services.keyValueStorage.setReadsFailing(false);

  await pressButton("Retry");

  expect(screen.getByRole("heading", { name: "Session 1" })).toBeVisible();
});
