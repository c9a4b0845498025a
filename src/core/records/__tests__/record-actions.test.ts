import {
  buildListItem,
  buildRebalancingRecord,
} from "../../../../dev/fakes/row-factories";
import {
  setUpDevice,
  setUpOfflineDevice,
  signInDevice,
} from "../../__tests__/test-practice";
import { createRecordId, getStandardListItemId } from "../record-ids";
import { buildCreation } from "../record-writes";

describe("updateRecord", () => {
  test("counts two taps made before the first is saved", async () => {
    const { device, sessionTarget, account } = await setUpDevice();

    for (const cell of ["cervical:a", "cervical:b"]) {
      device.actions.updateRecord(sessionTarget, (session) => ({
        retractionCells: [...session.retractionCells, cell],
      }));
    }
    await device.waitUntilIdle();

    expect(account.getRows().sessions[0].retractionCells).toEqual([
      "cervical:a",
      "cervical:b",
    ]);
  });

  test("shows the change before it is durable", async () => {
    const { device, patientTarget } = await setUpDevice();

    device.actions.updateRecord(patientTarget, { lastName: "Conti" });

    expect(device.getIndex()[0].lastName).toBe("Conti");
    expect(device.user.queue.saveStatusStore.getState()).toBe("saving");
  });

  test("queues nothing when no value changes", async () => {
    const { device } = await setUpOfflineDevice();

    await device.saveNotes(" Original note ");

    expect(device.getQueue().writes).toEqual([]);
  });

  test("loads a patient that is not in memory", async () => {
    const { device, account } = await setUpDevice();
    await device.restart();

    await device.saveNotes("New note");
    await device.waitUntilIdle();

    expect(account.getRows()).toMatchObject({
      patients: [{ notes: "New note" }],
      conflicts: [],
    });
  });

  test("keeps the identity of untouched rows and of the index through a sync", async () => {
    const { device } = await setUpDevice();
    const recordsBefore = await device.readRecords();
    const indexBefore = device.getIndex();

    await device.saveNotes("New note");
    await device.waitUntilIdle();

    expect((await device.readRecords()).sessions).toBe(recordsBefore.sessions);
    expect(device.getIndex()).toBe(indexBefore);
  });

  test("keeps the identity of the edited row when the server confirms it", async () => {
    const { device } = await setUpOfflineDevice();
    await device.saveNotes("New note");
    const { patient } = await device.readRecords();

    await device.goOnline();

    expect((await device.readRecords()).patient).toBe(patient);
  });

  test("merges the same phase created on two devices into one record", async () => {
    const practice = await setUpOfflineDevice();
    const tablet = await signInDevice(practice);

    await practice.device.actions.updateRecord(practice.preTarget, { nrs: 8 });
    await tablet.actions.updateRecord(practice.preTarget, { angleDeg: 60 });
    await practice.device.goOnline();

    expect(practice.account.getRows()).toMatchObject({
      rebalancingRecords: [{ nrs: 8, angleDeg: 60 }],
      conflicts: [],
    });
  });

  test("creates the profile with its first update", async () => {
    const { device, account } = await setUpDevice();

    await device.actions.updateRecord(
      { collection: "profiles", id: account.user.id },
      { name: "Ana Costa" },
    );
    await device.waitUntilIdle();

    expect(account.getRows().profiles).toMatchObject([{ name: "Ana Costa" }]);
  });
});

describe("saveForm", () => {
  test("sends a base value for each changed field only", async () => {
    const { device, patientTarget, patient } = await setUpOfflineDevice();

    await device.actions.saveForm(patientTarget, {
      loadedValues: patient,
      values: {
        ...patient,
        notes: "New note",
        history: { ...patient.history, surgery: "Knee" },
      },
    });

    expect(device.getQueue().writes[0].baseValues).toEqual({
      notes: "Original note",
      "history.surgery": "",
    });
  });

  test("keeps a field that another device changed while the form was open", async () => {
    const { device, patientTarget, patient, account } = await setUpDevice();
    account.seedRows({ patients: [{ ...patient, phone: "555 0100" }] });
    await device.waitUntilIdle();

    await device.actions.saveForm(patientTarget, {
      loadedValues: patient,
      values: { ...patient, notes: "New note" },
    });
    await device.waitUntilIdle();

    expect(account.getRows().patients).toMatchObject([
      { phone: "555 0100", notes: "New note" },
    ]);
  });

  test("raises a conflict for a field that both changed while the form was open", async () => {
    const { device, patientTarget, patient, account } = await setUpDevice();
    account.seedRows({ patients: [{ ...patient, notes: "Tablet note" }] });
    await device.waitUntilIdle();

    await device.actions.saveForm(patientTarget, {
      loadedValues: patient,
      values: { notes: "Phone note" },
    });
    await device.waitUntilIdle();

    expect(account.getRows().conflicts).toMatchObject([
      { discardedValues: { notes: "Tablet note" } },
    ]);
  });
});

describe("createRecord", () => {
  test("creates one patient when called twice with one id", async () => {
    const { device } = await setUpOfflineDevice();
    const values = {
      id: createRecordId(),
      firstName: "Ana",
      lastName: "Costa",
    };

    device.actions.createRecord("patients", values);
    await device.actions.createRecord("patients", values);

    expect(device.getQueue().writes).toHaveLength(1);
  });

  test("does not undo the rename of a standard list item on another device", async () => {
    const { device, account } = await setUpOfflineDevice();
    const id = getStandardListItemId("bodyArea:lumbar");
    account.seedRows({ listItems: [buildListItem({ id, name: "Low back" })] });

    await device.actions.createRecord("list-items", {
      id,
      kind: "bodyArea",
      name: "Lumbar",
      order: 0,
    });
    await device.goOnline();

    expect(account.getRows()).toMatchObject({
      listItems: [{ name: "Low back" }],
      conflicts: [],
    });
  });
});

test("saveRecords stores several writes in one transaction", async () => {
  const { device } = await setUpOfflineDevice();
  const { writeBatches } = device.services.keyValueStorage;
  const batchCount = writeBatches.length;
  const patientId = createRecordId();

  await device.actions.saveRecords([
    buildCreation("patients", {
      id: patientId,
      firstName: "Ana",
      lastName: "Costa",
    }),
    buildCreation("cycles", {
      id: createRecordId(),
      patientId,
      startDate: "2027-01-09",
    }),
  ]);

  expect(writeBatches.slice(batchCount).map((keys) => keys.length)).toEqual([
    2,
  ]);
});

test("deleteRecord hides the rows under the record before the server answers", async () => {
  const { device, cycleTarget, preTarget } = await setUpOfflineDevice();
  await device.actions.updateRecord(preTarget, { nrs: 8 });

  await device.actions.deleteRecord(cycleTarget);

  expect(await device.readRecords()).toMatchObject({
    cycles: [],
    sessions: [],
    rebalancingRecords: [],
  });
});

describe("isListItemInUse", () => {
  test("finds a posture in a patient that is not loaded", async () => {
    const { device, account, patient, session } = await setUpDevice();
    await device.restart();
    const incorrectPosture = {
      positionId: createRecordId(),
      postureId: createRecordId(),
    };
    account.seedRows({
      rebalancingRecords: [
        buildRebalancingRecord({
          patientId: patient.id,
          sessionId: session.id,
          incorrectPostureIds: [incorrectPosture],
        }),
      ],
    });
    await device.waitUntilIdle();

    expect(
      await device.actions.isListItemInUse(incorrectPosture.postureId),
    ).toBe(true);
  });

  test("finds a body area in an unsent edit", async () => {
    const { device, cycleTarget } = await setUpOfflineDevice();
    const bodyAreaId = createRecordId();
    await device.actions.updateRecord(cycleTarget, {
      bodyAreaIds: [bodyAreaId],
    });

    expect(await device.actions.isListItemInUse(bodyAreaId)).toBe(true);
  });

  test("is false for an unused item", async () => {
    const { device } = await setUpDevice();

    expect(await device.actions.isListItemInUse(createRecordId())).toBe(false);
  });
});
