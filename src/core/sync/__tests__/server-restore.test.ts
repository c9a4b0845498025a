import { buildConflict, buildImage } from "../../../../dev/fakes/row-factories";
import {
  advanceTime,
  setUpDevice,
  signInDevice,
} from "../../__tests__/test-practice";
import { createRecordId } from "../../records/record-ids";

async function setUpBackup() {
  const setup = await setUpDevice();
  const backup = setup.server.takeBackup();
  /** Lets the device finish syncing, takes it offline and restores the server. */
  async function restoreServer() {
    await setup.device.waitUntilIdle();
    setup.device.goOffline();
    setup.server.setFault(null);
    setup.server.restoreBackup(backup);
  }
  return { ...setup, restoreServer };
}

test("puts back a lost edit before sending the queue", async () => {
  const { device, account, restoreServer } = await setUpBackup();
  await device.saveNotes("Lost note");
  await restoreServer();
  await device.saveNotes("Lost note, continued");

  await device.goOnline();

  expect(account.getRows()).toMatchObject({
    patients: [{ notes: "Lost note, continued" }],
    conflicts: [],
  });
});

test("puts back a parent before a child that the server stored earlier", async () => {
  const { device, account, cycleTarget, restoreServer } = await setUpBackup();
  const { patientId } = cycleTarget;
  const cycleId = createRecordId();
  await device.actions.createRecord("cycles", {
    id: cycleId,
    patientId,
    startDate: "2027-01-09",
  });
  await device.actions.createRecord("sessions", {
    id: createRecordId(),
    patientId,
    cycleId,
    date: "2027-01-09",
  });
  await device.actions.updateRecord(
    { ...cycleTarget, id: cycleId },
    { status: "closed" },
  );
  await restoreServer();

  await device.goOnline();

  expect(account.getRows().sessions).toHaveLength(2);
});

test("puts back an image file with its annotations", async () => {
  const { device, account, restoreServer } = await setUpBackup();
  const { id, patientId } = await device.importSessionImage();
  await device.actions.updateRecord(
    { collection: "images", patientId, id },
    { view: "back" },
  );
  await restoreServer();
  await device.actions.updateRecord(
    { collection: "images", patientId, id },
    { phase: "pre" },
  );

  await device.goOnline();

  expect(account.getImageBytes(id)).not.toBeNull();
  expect(account.getRows()).toMatchObject({
    images: [{ view: "back", phase: "pre" }],
    conflicts: [],
  });
});

test("shows for review a lost image whose file is not on the device", async () => {
  const { device, account, patient, restoreServer } = await setUpBackup();
  account.seedRows({ images: [buildImage({ patientId: patient.id })] });
  await restoreServer();

  await device.goOnline();

  expect(device.getReviewItems()).toMatchObject([
    { type: "refused-upload", reason: "file-missing" },
  ]);
});

test("clears that review item when another device puts the image back", async () => {
  const setup = await setUpBackup();
  const tablet = await signInDevice(setup);
  await tablet.importSessionImage();
  await tablet.waitUntilIdle();
  tablet.goOffline();
  await setup.restoreServer();
  await setup.device.goOnline();

  await tablet.goOnline();

  expect(setup.device.getReviewItems()).toEqual([]);
});

test("repeats a lost deletion", async () => {
  const { device, account, cycleTarget, restoreServer } = await setUpBackup();
  await device.actions.deleteRecord(cycleTarget);
  await restoreServer();

  await device.goOnline();

  expect(account.getRows()).toMatchObject({ cycles: [], sessions: [] });
});

test("asks once before repeating a deletion over an edit made after the restore", async () => {
  const { device, account, session, cycleTarget, restoreServer } =
    await setUpBackup();
  await device.actions.deleteRecord(cycleTarget);
  await restoreServer();
  account.seedRows({
    sessions: [{ ...session, notes: "Written after the restore" }],
  });

  await device.goOnline();

  expect(device.getReviewItems()).toMatchObject([
    { type: "refused-deletion", collection: "cycles" },
  ]);
});

test("puts back an unresolved conflict", async () => {
  const { device, account, patient, restoreServer } = await setUpBackup();
  account.seedRows({ conflicts: [buildConflict({ recordId: patient.id })] });
  await restoreServer();

  await device.goOnline();

  expect(account.getRows().conflicts).toMatchObject([
    { discardedValues: { notes: "Discarded note" } },
  ]);
});

test("raises a conflict with an edit made after the restore", async () => {
  const { device, account, patient, restoreServer } = await setUpBackup();
  await device.saveNotes("Lost note");
  await restoreServer();
  account.seedRows({
    patients: [{ ...patient, notes: "Written after the restore" }],
  });

  await device.goOnline();

  expect(device.getReviewItems()).toMatchObject([
    {
      fields: [
        {
          currentValue: "Lost note",
          discardedValue: "Written after the restore",
        },
      ],
    },
  ]);
});

test("distrusts the base value of an edit that had no response", async () => {
  const { device, server, account, restoreServer } = await setUpBackup();
  await device.saveNotes("First");
  await device.waitUntilIdle();
  server.setFault({ type: "lost-response" });
  await device.saveNotes("Second");
  await restoreServer();

  await device.goOnline();

  expect(account.getRows()).toMatchObject({
    patients: [{ notes: "Second" }],
    conflicts: [{ discardedValues: { notes: "First" } }],
  });
});

test("asks again for a deletion that was confirmed before a lost edit arrived", async () => {
  const { device, server, account, session, patientTarget, restoreServer } =
    await setUpBackup();
  server.setFault({ type: "delay", delayMs: 100, method: "GET" });
  account.seedRows({ sessions: [{ ...session, notes: "Unseen note" }] });
  await advanceTime();
  await device.actions.deleteRecord(patientTarget);
  server.setFault({ type: "network-error", method: "DELETE" });
  await advanceTime(100);
  await restoreServer();

  await device.goOnline();

  expect(account.getRows().sessions).toMatchObject([{ notes: "Unseen note" }]);
  expect(device.getReviewItems()).toMatchObject([{ type: "refused-deletion" }]);
});
