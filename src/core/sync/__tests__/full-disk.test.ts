import { advanceTime, setUpDevice } from "../../__tests__/test-practice";

async function setUpFullDisk() {
  const setup = await setUpDevice();
  setup.device.services.keyValueStorage.setWritesFailing(true);
  return setup;
}

/** Also waits for the first retry. */
async function freeDisk(device) {
  await device.waitUntilIdle();
  device.services.keyValueStorage.setWritesFailing(false);
  await advanceTime(1_000);
}

test("an edit whose write failed syncs once the disk has space", async () => {
  const { device, account } = await setUpFullDisk();
  await device.saveNotes("New note");

  await freeDisk(device);

  expect(account.getRows().patients).toMatchObject([{ notes: "New note" }]);
  expect(device.user.queue.saveStatusStore.getState()).toBe("saved");
});

test("a page whose write failed is pulled again once the disk has space", async () => {
  const { device, account, patient } = await setUpFullDisk();
  account.seedRows({ patients: [{ ...patient, notes: "Tablet note" }] });

  await freeDisk(device);

  expect((await device.readRecords()).patient.notes).toBe("Tablet note");
});

test("a sent entry whose dequeue failed is removed from storage once the disk has space", async () => {
  const { device } = await setUpDevice();
  const { keyValueStorage } = device.services;
  device.user.queue.store.subscribe(({ writes }) =>
    keyValueStorage.setWritesFailing(writes.length === 0),
  );
  await device.saveNotes("New note");

  await freeDisk(device);

  expect([...keyValueStorage.values.keys()]).not.toContainEqual(
    expect.stringContaining("/queue/"),
  );
});
