import { screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildPatient,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";

/** Opens Giulia Marchetti's session of 9 January 2027. `earlierSessions` belong to the same cycle. */
export async function renderSession({
  patient: patientValues = {},
  session: sessionValues = {},
  earlierSessions = [],
  ...options
} = {}) {
  const patient = buildPatient(patientValues);
  const cycle = buildCycle({ patientId: patient.id, startDate: "2026-12-01" });
  const parentIds = { patientId: patient.id, cycleId: cycle.id };
  const session = buildSession({
    ...parentIds,
    date: "2027-01-09",
    ...sessionValues,
  });
  const sessions = [
    session,
    ...earlierSessions.map((values) =>
      buildSession({ ...parentIds, ...values }),
    ),
  ];
  const app = await renderSignedInApp({
    ...options,
    rows: { patients: [patient], cycles: [cycle], sessions },
  });

  function openSession() {
    return openScreen("Session", {
      patientId: patient.id,
      sessionId: session.id,
    });
  }

  await openSession();
  return {
    ...app,
    session,
    openSession,
    pressButton: (name) => app.user.press(screen.getByRole("button", { name })),
    pressCheckbox: (name) =>
      app.user.press(screen.getByRole("checkbox", { name })),
    async getSyncedCycle() {
      await app.waitUntilSynced();
      return app.account.getRows().cycles[0];
    },
    async getSyncedSession() {
      await app.waitUntilSynced();
      return app.account.getRows().sessions.find(({ id }) => id === session.id);
    },
  };
}
