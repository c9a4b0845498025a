import { setUpDevice, setUpOfflineDevice } from "../../__tests__/test-practice";
import { createRecordId } from "../../records/record-ids";

const OVERLONG_OCCUPATION = "x".repeat(61);

describe("an edit under a record that was deleted elsewhere", () => {
  test("leaves the patient deleted and shows for review", async () => {
    const { device, account, patient, cycle } = await setUpOfflineDevice();
    account.deleteRow("patients", patient.id);
    const session = {
      id: createRecordId(),
      patientId: patient.id,
      cycleId: cycle.id,
    };
    await device.actions.createRecord("sessions", {
      ...session,
      date: "2027-01-09",
    });

    await device.goOnline();
    await device.restart();

    expect(device.getIndex()).toEqual([]);
    expect(device.getReviewItems()).toMatchObject([
      {
        type: "refused-edit",
        reason: "deleted",
        patientName: { lastName: "Marchetti" },
        values: { date: "2027-01-09" },
      },
    ]);
  });

  test("forms one item with the following edits of its record", async () => {
    const { device, account, patientTarget } = await setUpOfflineDevice();
    account.deleteRow("patients", patientTarget.id);
    await device.saveNotes("Pain");
    await device.actions.updateRecord(patientTarget, { phone: "555 0100" });
    await device.saveNotes("Pain in the left hip");

    await device.goOnline();

    expect(device.getReviewItems().map((item) => item.values)).toEqual([
      { notes: "Pain in the left hip", phone: "555 0100" },
    ]);
  });

  test("shows for review when it is saved after the deletion has arrived", async () => {
    const { device, account, patient } = await setUpDevice();
    account.deleteRow("patients", patient.id);
    await device.waitUntilIdle();

    await device.saveNotes("Typed meanwhile");

    expect(device.getReviewItems()).toMatchObject([
      {
        reason: "deleted",
        patientName: { lastName: "Marchetti" },
        values: { notes: "Typed meanwhile" },
      },
    ]);
  });
});

describe("an edit that the server refuses", () => {
  async function setUpRefusedEdit() {
    const setup = await setUpDevice();
    setup.server.setFault({ type: "status", status: 422, requestCount: 1 });
    await setup.device.saveNotes("Refused note");
    await setup.device.waitUntilIdle();
    return { ...setup, item: setup.device.getReviewItems()[0] };
  }

  test("stays visible and leaves the queue", async () => {
    const { device, item } = await setUpRefusedEdit();

    expect(item).toMatchObject({
      reason: "invalid",
      values: { notes: "Refused note" },
    });
    expect((await device.readRecords()).patient.notes).toBe("Refused note");
    expect(device.getQueue().writes).toEqual([]);
  });

  test("does not hide a value that another device stores later", async () => {
    const { device, account, patient } = await setUpRefusedEdit();

    account.seedRows({ patients: [{ ...patient, notes: "Tablet note" }] });
    await device.waitUntilIdle();

    expect((await device.readRecords()).patient.notes).toBe("Tablet note");
  });

  test("can be retried", async () => {
    const { device, account, item } = await setUpRefusedEdit();

    await device.user.reviewActions.retryItem(item);
    await device.waitUntilIdle();

    expect(account.getRows().patients).toMatchObject([
      { notes: "Refused note" },
    ]);
    expect(device.getReviewItems()).toEqual([]);
  });

  test("can be discarded", async () => {
    const { device, item } = await setUpRefusedEdit();

    await device.user.reviewActions.discardItem(item);

    expect((await device.readRecords()).patient.notes).toBe("Original note");
  });

  test("is queued again by a correction, followed by the entries under it", async () => {
    const { device, account } = await setUpDevice();
    const id = createRecordId();
    const values = {
      id,
      firstName: "Ana",
      lastName: "Costa",
      occupation: OVERLONG_OCCUPATION,
    };
    await device.actions.createRecord("patients", values);
    await device.actions.createRecord("cycles", {
      id: createRecordId(),
      patientId: id,
      startDate: "2027-01-09",
    });
    await device.waitUntilIdle();
    expect(device.getReviewItems()).toHaveLength(2);

    await device.actions.updateRecord(
      { collection: "patients", id },
      { occupation: "Nurse" },
    );
    await device.waitUntilIdle();

    expect(device.getReviewItems()).toEqual([]);
    expect(account.getRows().cycles).toHaveLength(2);
  });
});

test("a 409 with a newer stored row shows that row, and the edit for review", async () => {
  const { device, server, account, patient } = await setUpOfflineDevice();
  await device.saveNotes("Phone note");
  account.seedRows({
    patients: [{ ...patient, updatedAt: "2027-01-09T11:00:00.000Z" }],
  });
  const changes = account.getRows();
  const changeSet = {
    changes,
    deletions: [],
    lastWriteAt: changes.patients[0].serverUpdatedAt,
  };
  server.setFault({
    type: "status",
    status: 409,
    method: "PUT",
    detail: { message: "stale", changeSet },
  });

  await device.goOnline();

  expect((await device.readRecords()).patient.notes).toBe("Original note");
  expect(device.getReviewItems()).toMatchObject([
    { reason: "outdated", values: { notes: "Phone note" } },
  ]);
});

describe("a conflict", () => {
  async function setUpConflict(phoneNotes = ["Phone note"]) {
    const setup = await setUpOfflineDevice();
    for (const notes of phoneNotes) await setup.device.saveNotes(notes);
    setup.account.seedRows({
      patients: [
        {
          ...setup.patient,
          notes: "Tablet note",
          updatedAt: "2027-01-09T11:00:00.000Z",
        },
      ],
    });
    await setup.device.goOnline();
    return { ...setup, item: setup.device.getReviewItems()[0] };
  }

  test("shows both values", async () => {
    const { item } = await setUpConflict();

    expect(item.fields).toEqual([
      {
        field: "notes",
        currentValue: "Tablet note",
        discardedValue: "Phone note",
      },
    ]);
  });

  test.each([
    [[], "Tablet note"],
    [["notes"], "Phone note"],
  ])(
    "resolved with the restored fields %j stores %s",
    async (restoredFields, notes) => {
      const { device, account, item } = await setUpConflict();

      await device.user.reviewActions.resolveConflict(item, restoredFields);
      await device.waitUntilIdle();

      expect(account.getRows()).toMatchObject({
        patients: [{ notes }],
        conflicts: [],
      });
    },
  );

  test("shows only the final text of a note that was saved in steps", async () => {
    const { device } = await setUpConflict([
      "Pain",
      "Pain in",
      "Pain in the hip",
    ]);

    expect(device.getReviewItems()).toMatchObject([
      { fields: [{ discardedValue: "Pain in the hip" }] },
    ]);
  });
});
