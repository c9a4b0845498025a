import {
  advanceTime,
  setUpDevice,
  setUpOfflineDevice,
  setUpSignedOutDevice,
} from "../../__tests__/test-practice";

test("a batch that takes 40 seconds is stored at the third attempt", async () => {
  const { device, server, account } = await setUpOfflineDevice();
  await device.saveNotes("First");
  await device.saveNotes("Second");
  server.setFault({ type: "delay", delayMs: 40_000, method: "POST" });

  device.services.networkStatus.setOnline(true);
  await advanceTime(90_000);

  expect(account.getRows().patients).toMatchObject([{ notes: "Second" }]);
});

test("a first sync whose page takes 20 seconds completes", async () => {
  const { device, server } = await setUpSignedOutDevice();
  server.setFault({ type: "delay", delayMs: 20_000, path: "/sync" });

  await device.signIn();
  await advanceTime(40_000);

  expect(device.getIndex()).toMatchObject([{ lastName: "Marchetti" }]);
});

test("the timeout returns to 15 seconds after a fast response", async () => {
  const { device, server } = await setUpDevice();
  server.setFault({ type: "no-response", requestCount: 1 });
  await device.saveNotes("First");
  await advanceTime(16_000);
  server.setFault({ type: "no-response", requestCount: 1 });

  await device.saveNotes("Second");
  await advanceTime(16_000);

  expect(device.getQueue().writes).toEqual([]);
});
