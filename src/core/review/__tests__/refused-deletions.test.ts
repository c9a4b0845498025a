import {
  advanceTime,
  setUpDevice,
  setUpOfflineDevice,
} from "../../__tests__/test-practice";

describe("a deletion that would remove another device's edit", () => {
  async function setUpRefusedDeletion() {
    const setup = await setUpOfflineDevice();
    await setup.device.actions.deleteRecord(setup.patientTarget);
    setup.account.seedRows({
      sessions: [{ ...setup.session, notes: "Unseen note" }],
    });
    await setup.device.goOnline();
    return { ...setup, item: setup.device.getReviewItems()[0] };
  }

  test("brings the record back and asks again", async () => {
    const { device, item } = await setUpRefusedDeletion();

    expect(item.type).toBe("refused-deletion");
    expect((await device.readRecords()).sessions).toMatchObject([
      { notes: "Unseen note" },
    ]);
  });

  test("succeeds when confirmed again", async () => {
    const { device, account, item } = await setUpRefusedDeletion();

    await device.user.reviewActions.confirmDeletion(item);
    await device.waitUntilIdle();

    expect(account.getRows().patients).toEqual([]);
  });

  test("leaves the review list when another device deletes the record", async () => {
    const { device, account, patient } = await setUpRefusedDeletion();

    account.deleteRow("patients", patient.id);
    await device.waitUntilIdle();

    expect(device.getReviewItems()).toEqual([]);
  });
});

test("deleting a patient keeps an edit that a queued deletion had hidden", async () => {
  const { device, server, account, session, cycleTarget, patientTarget } =
    await setUpDevice();
  server.setFault({ type: "delay", delayMs: 100 });
  account.seedRows({ sessions: [{ ...session, notes: "Unseen note" }] });
  await advanceTime();
  await device.actions.deleteRecord(cycleTarget);
  await advanceTime(100);

  await device.actions.deleteRecord(patientTarget);
  await advanceTime(1_000);

  expect(account.getRows().sessions).toMatchObject([{ notes: "Unseen note" }]);
});

test("deleting an image that another device has measured asks again", async () => {
  const { device, account, patient } = await setUpDevice();
  const { id } = await device.importSessionImage();
  await device.waitUntilIdle();
  device.goOffline();
  await device.actions.deleteRecord({
    collection: "images",
    patientId: patient.id,
    id,
  });
  account.seedRows({
    images: [{ ...account.getRows().images[0], plumbLineX: 700 }],
  });

  await device.goOnline();

  expect(device.getReviewItems()).toMatchObject([
    { type: "refused-deletion", record: { plumbLineX: 700 } },
  ]);
});

test("deleting a patient keeps a value that an invalid queued edit had hidden", async () => {
  const { device, server, account, patient, patientTarget } =
    await setUpDevice();
  server.setFault({ type: "delay", delayMs: 100 });
  account.seedRows({ patients: [{ ...patient, occupation: "Unseen" }] });
  await advanceTime();
  await device.actions.updateRecord(patientTarget, {
    occupation: "x".repeat(61),
  });
  await advanceTime(100);

  await device.actions.deleteRecord(patientTarget);
  await advanceTime(1_000);

  expect(account.getRows().patients).toMatchObject([{ occupation: "Unseen" }]);
});
