import { setUpDevice, setUpOfflineDevice } from "../../__tests__/test-practice";

function saveStaleMeasurement(device, { patientId, id }) {
  return device.actions.saveForm(
    { collection: "images", patientId, id },
    { loadedValues: { plumbLineX: null }, values: { plumbLineX: 700 } },
  );
}

const OUTDATED_MEASUREMENT = {
  reason: "outdated",
  values: { plumbLineX: 700 },
  record: { plumbLineX: 500 },
};

test("a form that would replace an unseen value of a pending upload goes to review", async () => {
  const { device } = await setUpOfflineDevice();
  const image = await device.importSessionImage();
  await device.actions.updateRecord(
    { collection: "images", patientId: image.patientId, id: image.id },
    { plumbLineX: 500 },
  );

  await saveStaleMeasurement(device, image);

  expect(device.getReviewItems()).toMatchObject([OUTDATED_MEASUREMENT]);
});

test("a queued edit that would replace an unseen value of an image lost in a restore goes to review", async () => {
  const { device, server, account } = await setUpDevice();
  const backup = server.takeBackup();
  const image = await device.importSessionImage();
  await device.waitUntilIdle();
  account.seedRows({
    images: [{ ...account.getRows().images[0], plumbLineX: 500 }],
  });
  await device.waitUntilIdle();
  device.goOffline();
  await saveStaleMeasurement(device, image);
  server.restoreBackup(backup);

  await device.goOnline();

  expect(device.getReviewItems()).toMatchObject([OUTDATED_MEASUREMENT]);
});
