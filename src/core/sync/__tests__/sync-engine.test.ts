import { buildPatient } from "../../../../dev/fakes/row-factories";
import {
  advanceTime,
  createPractice,
  launchDevice,
  setUpDevice,
  setUpOfflineDevice,
  signInDevice,
} from "../../__tests__/test-practice";
import { isOfflineBannerVisible } from "../connection-monitor";

function showsBanner(device) {
  return isOfflineBannerVisible(device.user.sync.connectionStore.getState());
}

function listWriteRequests(device) {
  return device
    .listRequests()
    .filter((request) => !/^GET|\/auth\//.test(request));
}

describe("pushing", () => {
  test("sends one edit as a PUT", async () => {
    const { device, patient } = await setUpDevice();

    await device.saveNotes("New note");
    await device.waitUntilIdle();

    expect(listWriteRequests(device)).toEqual([`PUT /patients/${patient.id}`]);
  });

  test("sends a backlog in batches of 200", async () => {
    const { device, account } = await setUpOfflineDevice();
    for (let number = 1; number <= 450; number += 1)
      device.saveNotes(`Note ${number}`);

    await device.goOnline();

    expect(listWriteRequests(device)).toEqual([
      "POST /sync",
      "POST /sync",
      "POST /sync",
    ]);
    expect(account.getRows()).toMatchObject({
      patients: [{ notes: "Note 450" }],
      conflicts: [],
    });
  });

  test("keeps each batch under 1 MB", async () => {
    const { device, server } = await setUpOfflineDevice();
    for (let number = 10; number < 60; number += 1)
      device.saveNotes(number + "€".repeat(19_990));

    await device.goOnline();

    const byteCounts = server.requests.map(({ body }) =>
      Buffer.byteLength(JSON.stringify(body ?? "")),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    expect(device.getQueue()).toMatchObject({ writes: [], refused: [] });
  });

  test("halves a batch that is refused as a whole", async () => {
    const { device, server } = await setUpOfflineDevice();
    for (const number of [1, 2, 3, 4]) await device.saveNotes(`Note ${number}`);
    server.setFault({ type: "status", status: 413, requestCount: 1 });

    await device.goOnline();

    const batchSizes = server.requests.flatMap(
      ({ body }) => JSON.parse(body ?? "{}").writes?.length ?? [],
    );
    expect(batchSizes).toEqual([4, 2, 2]);
  });

  test("falls back to single requests when a whole batch is refused", async () => {
    const { device, server, account } = await setUpOfflineDevice();
    server.setFault({
      type: "status",
      status: 413,
      method: "POST",
      path: "/sync",
    });
    await device.saveNotes("First");
    await device.saveNotes("Second");

    await device.goOnline();

    expect(account.getRows().patients).toMatchObject([{ notes: "Second" }]);
  });

  test("applies an edit once when its response was lost", async () => {
    const { device, server, account, patient } = await setUpDevice();
    server.setFault({ type: "lost-response", requestCount: 1 });
    await device.saveNotes("Phone note");
    await device.waitUntilIdle();
    account.seedRows({
      patients: [{ ...patient, notes: "Later tablet note" }],
    });

    await advanceTime(1_000);

    expect(device.getQueue().writes).toEqual([]);
    expect(account.getRows()).toMatchObject({
      patients: [{ notes: "Later tablet note" }],
      conflicts: [],
    });
  });

  test.each([200, 408, 412, 429, 500, 503])(
    "keeps the entry after an unusable %i response",
    async (status) => {
      const { device, server } = await setUpDevice();
      server.setFault({ type: "status", status });

      await device.saveNotes("New note");
      await device.waitUntilIdle();

      expect(device.getQueue()).toMatchObject({
        writes: [{ method: "put" }],
        refused: [],
      });
    },
  );
});

describe("retrying", () => {
  async function setUpFailingEdit() {
    const setup = await setUpDevice();
    setup.server.setFault({ type: "status", status: 500 });
    await setup.device.saveNotes("New note");
    await setup.device.waitUntilIdle();
    return setup;
  }

  test("doubles the delay up to 5 minutes", async () => {
    const { device } = await setUpFailingEdit();
    const retrySeconds = [];

    for (let second = 1; second <= 1200; second += 1) {
      const requestCount = device.listRequests().length;
      await advanceTime(1_000);
      if (device.listRequests().length > requestCount)
        retrySeconds.push(second);
    }

    expect(retrySeconds).toEqual([
      1, 3, 7, 15, 31, 63, 127, 255, 511, 811, 1111,
    ]);
  });

  test.each([
    [
      "reconnection",
      ({ networkStatus }) => [false, true].forEach(networkStatus.setOnline),
    ],
    [
      "foreground",
      ({ appLifecycle }) =>
        ["background", "foreground"].forEach(appLifecycle.setState),
    ],
  ])("restarts at once on %s", async (_, triggerRetry) => {
    const { device, server, account } = await setUpFailingEdit();
    await advanceTime(600_000);
    server.setFault(null);

    triggerRetry(device.services);
    await device.waitUntilIdle();

    expect(account.getRows().patients).toMatchObject([{ notes: "New note" }]);
  });

  test("syncNow skips the delay and records the time", async () => {
    const { device, server } = await setUpFailingEdit();
    await advanceTime(600_000);
    server.setFault(null);

    await device.user.sync.syncNow();

    expect(device.user.checkpoint.store.getState().lastSyncedAt).toBe(
      "2027-01-09T10:10:00.000Z",
    );
  });

  test("repeats a request that has no response after 15 seconds", async () => {
    const { device, server } = await setUpDevice();
    server.setFault({ type: "no-response", requestCount: 1 });
    await device.saveNotes("New note");

    await advanceTime(16_000);

    expect(device.getQueue().writes).toEqual([]);
  });

  test("stopping the runtime leaves no timer", async () => {
    const { device } = await setUpFailingEdit();

    device.runtime.stop();
    await advanceTime();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("the offline banner", () => {
  test("shows while offline and clears on reconnection", async () => {
    const { device } = await setUpOfflineDevice();
    expect(showsBanner(device)).toBe(true);

    await device.goOnline();

    expect(showsBanner(device)).toBe(false);
  });

  test("shows after a failed request until one succeeds", async () => {
    const { device, server } = await setUpDevice();
    server.setFault({ type: "status", status: 500, requestCount: 1 });

    await device.user.sync.syncNow();
    expect(showsBanner(device)).toBe(true);

    await advanceTime(1_000);
    expect(showsBanner(device)).toBe(false);
  });

  test("shows once a request has been pending for 3 seconds", async () => {
    const { device, server } = await setUpDevice();
    server.setFault({ type: "delay", delayMs: 5_000 });
    await device.saveNotes("New note");

    await advanceTime(2_999);
    expect(showsBanner(device)).toBe(false);

    await advanceTime(1);
    expect(showsBanner(device)).toBe(true);
  });
});

describe("the first sync", () => {
  test("reports its progress, and resumes after a restart", async () => {
    const practice = createPractice({ pageSize: 2 });
    practice.account.seedRows({ patients: [buildPatient(), buildPatient()] });
    practice.server.setFault({ type: "delay", delayMs: 100, path: "/sync" });
    const device = await launchDevice(practice);
    const getProgress = () => device.user.checkpoint.store.getState().firstSync;
    await device.signIn();
    await advanceTime(100);

    await device.restart();
    await advanceTime(100);
    expect(getProgress()).toEqual({ receivedRowCount: 4, totalRowCount: 5 });

    await advanceTime(100);
    expect(getProgress()).toBeNull();
  });

  test("keeps children that arrive before their parent", async () => {
    const practice = createPractice({ pageSize: 1 });
    practice.account.seedRows({ patients: [practice.patient] });

    const device = await signInDevice(practice);

    expect((await device.readRecords()).sessions).toHaveLength(1);
  });
});
