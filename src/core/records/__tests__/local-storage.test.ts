import {
  buildCycle,
  buildPatient,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import {
  createPractice,
  setUpDevice,
  setUpOfflineDevice,
  signInDevice,
} from "../../__tests__/test-practice";

function removeNamespace(key: string) {
  return key.replace(/^user\/[^/]+\//, "");
}

test("an unsent edit shows in the index after a restart that reads no patient's records", async () => {
  const { device, patientTarget } = await setUpOfflineDevice();
  await device.actions.updateRecord(patientTarget, { lastName: "Conti" });
  const { readBatches } = device.services.keyValueStorage;
  const batchCount = readBatches.length;

  await device.restart();

  const readKeys = readBatches.slice(batchCount).flat().map(removeNamespace);
  expect(device.getIndex()).toMatchObject([{ lastName: "Conti" }]);
  expect(readKeys.filter((key) => key.startsWith("records/"))).toEqual([
    "records/account",
  ]);
});

test("an unsent deletion keeps the patient out of the index after a restart", async () => {
  const { device, patientTarget } = await setUpOfflineDevice();
  await device.actions.deleteRecord(patientTarget);

  await device.restart();

  expect(device.getIndex()).toEqual([]);
});

test("an edit behind a long queue writes one queue key", async () => {
  const { device } = await setUpOfflineDevice();
  for (let index = 0; index < 300; index += 1)
    await device.saveNotes(`Note ${index}`);
  const { writeBatches } = device.services.keyValueStorage;
  const batchCount = writeBatches.length;

  await device.saveNotes("Last note");

  expect(writeBatches.slice(batchCount)).toEqual([
    [expect.stringContaining("/queue/")],
  ]);
});

test("2,000 sessions and 5 unsent edits survive an offline restart", async () => {
  const practice = createPractice();
  const { patient, cycle, account } = practice;
  const notes = "Long session note. ".repeat(60);
  account.seedRows({
    sessions: Array.from({ length: 1999 }, () =>
      buildSession({ patientId: patient.id, cycleId: cycle.id, notes }),
    ),
  });
  const device = await signInDevice(practice);
  device.goOffline();
  for (const number of [1, 2, 3, 4, 5])
    await device.saveNotes(`Note ${number}`);

  await device.restart();

  const records = await device.readRecords();
  expect(records.sessions).toHaveLength(2000);
  expect(records.patient.notes).toBe("Note 5");
  expect(device.getQueue().writes).toHaveLength(5);
});

test("edits made before and after a restart are sent in order", async () => {
  const { device, account } = await setUpOfflineDevice();
  await device.saveNotes("First");
  await device.saveNotes("Second");
  await device.restart();
  await device.saveNotes("Third");
  await device.restart();

  await device.goOnline();

  expect(account.getRows()).toMatchObject({
    patients: [{ notes: "Third" }],
    conflicts: [],
  });
});

describe("a failed read of the queue", () => {
  async function restartWithUnreadableQueue() {
    const { device } = await setUpOfflineDevice();
    await device.saveNotes("Unsent note");
    const { values } = device.services.keyValueStorage;
    const [key, text] = [...values].find(([storedKey]) =>
      storedKey.includes("/queue/"),
    );
    values.set(key, "{");
    await device.restart();
    values.set(key, text);
    return device;
  }

  test("shows as an error and refuses edits", async () => {
    const device = await restartWithUnreadableQueue();

    expect(device.user.loadStore.getState().status).toBe("failed");
    expect(await device.saveNotes("Another note")).toBe("failed");
  });

  test("loses nothing after Retry", async () => {
    const device = await restartWithUnreadableQueue();
    await device.actions.flushPendingSaves();

    device.user.loadStore.getState().retry();
    await device.waitUntilIdle();

    expect((await device.readRecords()).patient.notes).toBe("Unsent note");
    expect(device.user.queue.saveStatusStore.getState()).toBe("saved");
  });
});

describe("a failed write", () => {
  test("is reported, and the edit stays visible", async () => {
    const { device } = await setUpOfflineDevice();
    device.services.keyValueStorage.setWritesFailing(true);

    expect(await device.saveNotes("New note")).toBe("failed");

    expect(device.user.queue.saveStatusStore.getState()).toBe("failed");
    expect((await device.readRecords()).patient.notes).toBe("New note");
  });

  test("is made durable by a retry", async () => {
    const { device } = await setUpOfflineDevice();
    device.services.keyValueStorage.setWritesFailing(true);
    await device.saveNotes("New note");
    device.services.keyValueStorage.setWritesFailing(false);

    expect(await device.actions.flushPendingSaves()).toBe("saved");

    await device.restart();
    expect((await device.readRecords()).patient.notes).toBe("New note");
  });
});

describe("the patient index", () => {
  test("counts a phase as recorded only when it holds a value", async () => {
    const { device, preTarget } = await setUpOfflineDevice();

    await device.actions.updateRecord(preTarget, { nrs: 0 });
    await device.actions.updateRecord(
      { ...preTarget, phase: "post" },
      { angleJoint: "Hip" },
    );

    expect(device.getIndex()[0].latestSession).toMatchObject({
      hasPre: true,
      hasPost: false,
    });
  });

  test("falls back to the previous session when the latest is deleted", async () => {
    const { device, account, patient, cycle, sessionTarget } =
      await setUpDevice();
    account.seedRows({
      sessions: [
        buildSession({
          patientId: patient.id,
          cycleId: cycle.id,
          date: "2025-12-30",
        }),
      ],
    });
    await device.waitUntilIdle();

    await device.actions.deleteRecord(sessionTarget);

    expect(device.getIndex()[0].latestSession.date).toBe("2025-12-30");
  });

  test("lists the sessions of the 7 days before the latest", async () => {
    const { device, account, patient, cycle } = await setUpDevice();

    account.seedRows({
      sessions: ["2025-12-28", "2025-12-29", "2026-01-02"].map((date) =>
        buildSession({ patientId: patient.id, cycleId: cycle.id, date }),
      ),
    });
    await device.waitUntilIdle();

    expect(device.getIndex()[0].earlierSessions).toMatchObject([
      { date: "2026-01-02" },
      { date: "2025-12-29" },
    ]);
  });

  test("follows a pull without loading the patient", async () => {
    const { device, account } = await setUpDevice();
    const [untouchedEntry] = device.getIndex();
    const patient = buildPatient({ birthDate: "1984-03-01" });

    account.seedRows({
      patients: [patient],
      cycles: [buildCycle({ patientId: patient.id })],
    });
    await device.waitUntilIdle();

    expect(device.getIndex()[0]).toBe(untouchedEntry);
    expect(device.getIndex()[1]).toMatchObject({
      birthDate: "1984-03-01",
      openCycleStartDate: "2026-01-05",
    });
    expect(device.user.records.getCachedRows(patient.id)).toBeUndefined();
  });
});
