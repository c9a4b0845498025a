import { screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildPatient,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";

const patient = buildPatient();
const patientId = patient.id;
const olderCycle = buildCycle({ patientId, startDate: "2026-03-01" });
const openCycle = buildCycle({ patientId, startDate: "2026-11-21" });
const closedCycle = buildCycle({
  patientId,
  startDate: "2026-12-20",
  status: "closed",
});
const todaySession = buildSession({
  // A version 7 id from before the test, because ids order the sessions of one day.
  id: "01900000-0000-7000-8000-000000000000",
  patientId,
  cycleId: openCycle.id,
  date: "2027-01-09",
});

async function renderPatient({
  cycles = [olderCycle, openCycle, closedCycle],
  sessions = [],
  ...options
} = {}) {
  const app = await renderSignedInApp({
    ...options,
    rows: { patients: [patient], cycles, sessions },
  });
  await openScreen("PatientDetail", { patientId });
  return {
    ...app,
    async getSyncedSessions() {
      await app.waitUntilSynced();
      return app.account.getRows().sessions;
    },
  };
}

async function renderOpenCycle(options) {
  const app = await renderPatient(options);
  await openScreen("CycleDetail", { patientId, cycleId: openCycle.id });
  return app;
}

/** Reports the day of the month at UTC-3, because a Jest worker cannot change its time zone. */
class BuenosAiresDate extends Date {
  getDate() {
    return new Date(this.getTime() - 3 * 3_600_000).getUTCDate();
  }
}

describe("Start session", () => {
  test("creates today's session in the newest open cycle", async () => {
    const { user, getSyncedSessions } = await renderPatient();

    await user.press(getButton("Start session"));

    expect(await getSyncedSessions()).toMatchObject([
      { cycleId: openCycle.id, date: "2027-01-09" },
    ]);
  });

  test("opens today's session when it exists", async () => {
    const { user, getSyncedSessions } = await renderPatient({
      sessions: [todaySession],
    });

    await user.press(getButton("Start session"));

    expect(screen.getByRole("heading", { name: "Session 1" })).toBeVisible();
    expect(await getSyncedSessions()).toHaveLength(1);
  });

  test("leads to the cycle form when no cycle is open", async () => {
    const { user } = await renderPatient({ cycles: [closedCycle] });

    await user.press(getButton("Start session"));

    expect(screen.getByRole("heading", { name: "New cycle" })).toBeVisible();
  });

  test("creates one session for a double tap", async () => {
    const { user, getSyncedSessions } = await renderPatient();

    await user.pressTwice(getButton("Start session"));

    expect(await getSyncedSessions()).toHaveLength(1);
  });
});

describe("Add session", () => {
  test("creates one session for a double tap", async () => {
    const { user, getSyncedSessions } = await renderOpenCycle();

    await user.pressTwice(getButton("Add session"));

    expect(await getSyncedSessions()).toHaveLength(1);
  });

  test("creates a second session on the same day", async () => {
    const { user } = await renderOpenCycle({ sessions: [todaySession] });

    await user.press(getButton("Add session"));

    expect(screen.getByRole("heading", { name: "Session 2" })).toBeVisible();
  });

  test("at 21:30 on 9 January in Buenos Aires is dated 9 January", async () => {
    const currentTime = "2027-01-09T21:30-03:00";
    const { user, services, getSyncedSessions } = await renderOpenCycle({
      currentTime,
    });
    services.clock.getCurrentTime = () => new BuenosAiresDate(Date.now());

    await user.press(getButton("Add session"));

    expect(await getSyncedSessions()).toMatchObject([{ date: "2027-01-09" }]);
  });
});
