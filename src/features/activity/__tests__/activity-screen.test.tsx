import { screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import { renderSignedInApp } from "../../../../dev/testing/render-app";

/** Opens the tab for one patient whose only session, on `date`, has Pre but no Post. */
async function openActivity(date: string) {
  const patient = buildPatient({ birthDate: "1982-06-12" });
  const patientId = patient.id;
  const cycle = buildCycle({ patientId });
  const session = buildSession({
    patientId,
    cycleId: cycle.id,
    date,
    notes: "Slept well",
  });
  const app = await renderSignedInApp({
    rows: {
      patients: [patient],
      cycles: [cycle],
      sessions: [session],
      rebalancingRecords: [
        buildRebalancingRecord({ patientId, sessionId: session.id, nrs: 5 }),
      ],
    },
    // Drops the reads of the earlier launch that synced these rows.
    prepareDevice: ({ keyValueStorage }) =>
      keyValueStorage.readBatches.splice(0),
  });
  await app.user.press(screen.getByRole("tab", { name: "Activity" }));
  return { ...app, patientId };
}

test("an account without patients is invited to add one", async () => {
  const { user } = await renderSignedInApp();

  await user.press(screen.getByRole("tab", { name: "Activity" }));

  expect(screen.getByText("No activity yet")).toBeOnTheScreen();
});

test("a session without Post opens from its row", async () => {
  const { user } = await openActivity("2027-01-08");

  await user.press(getButton(/Pre only/));

  expect(screen.getByText("Slept well")).toBeOnTheScreen();
});

test("a patient who has been away opens from their row", async () => {
  const { user } = await openActivity("2026-12-18");

  await user.press(getButton(/22 days/));

  expect(
    screen.getByRole("heading", { name: "Giulia Marchetti" }),
  ).toBeOnTheScreen();
});

test("starting a session moves the patient to today's sessions", async () => {
  const { user } = await openActivity("2026-12-18");
  await user.press(getButton(/22 days/));

  await user.press(getButton("Start session"));
  await user.goBack();
  await user.goBack();

  expect(getButton(/Giulia Marchetti/)).toHaveTextContent(/No tests/);
});

test("a row of today's sessions shows the birth date instead of the session's date", async () => {
  await openActivity("2027-01-09");

  expect(getButton(/Born 12 Jun 1982/)).not.toHaveTextContent(/Today/);
});

test("a patient's records are read only when their row is opened", async () => {
  const { user, services, patientId } = await openActivity("2027-01-08");
  const hasReadPatient = () =>
    services.keyValueStorage.readBatches
      .flat()
      .some((key) => key.includes(patientId));
  expect(hasReadPatient()).toBe(false);

  await user.press(getButton(/Giulia Marchetti/));

  expect(hasReadPatient()).toBe(true);
});
