import { advanceTime, setUpDevice } from "../../__tests__/test-practice";

async function setUpFullDisk() {
  const setup = await setUpDevice();
  const { keyValueStorage } = setup.device.services;
  keyValueStorage.setWritesFailing(true);
  async function freeDisk() {
    await setup.device.waitUntilIdle();
    keyValueStorage.setWritesFailing(false);
    await advanceTime(1_000);
  }
  return { ...setup, freeDisk };
}

test("an edit whose write failed syncs once the disk has space", async () => {
  const { device, account, freeDisk } = await setUpFullDisk();
  await device.saveNotes("New note");

  await freeDisk();

  expect(account.getRows().patients).toMatchObject([{ notes: "New note" }]);
  expect(device.user.queue.saveStatusStore.getState()).toBe("saved");
});

test("a page whose write failed is pulled again once the disk has space", async () => {
  const { device, account, patient, freeDisk } = await setUpFullDisk();
  account.seedRows({ patients: [{ ...patient, notes: "Tablet note" }] });

  await freeDisk();

  expect((await device.readRecords()).patient.notes).toBe("Tablet note");
});
