import {
  setUpDevice,
  setUpOfflineDevice,
  setUpSignedOutDevice,
} from "../../__tests__/test-practice";

test("a reset accepts the emailed code with spaces", async () => {
  const { device, server, credentials } = await setUpSignedOutDevice();
  const { email } = credentials;
  await device.runtime.authActions.requestPasswordReset({
    email,
    language: "it",
  });
  const code = server.sentEmails[0].code.replace(/\d{4}/, " $& ");

  await device.runtime.authActions.confirmPasswordReset({
    email,
    code,
    password: "new-password",
  });

  expect(await device.signIn({ email, password: "new-password" })).toEqual({
    status: "succeeded",
  });
});

test("a reset reports a server that cannot send email", async () => {
  const { device, server, account } = await setUpSignedOutDevice();
  server.setFault({ type: "status", status: 503 });

  const result = await device.runtime.authActions.requestPasswordReset({
    email: account.email,
  });

  expect(result).toEqual({ status: "failed", reason: "email-unavailable" });
});

describe("changing the password", () => {
  test("keeps this device signed in and syncing", async () => {
    const { device, account } = await setUpDevice();

    await device.runtime.authActions.changePassword({
      currentPassword: account.password,
      newPassword: "new-password",
    });
    await device.waitUntilIdle();
    await device.saveNotes("New note");
    await device.waitUntilIdle();

    expect(account.getRows().patients).toMatchObject([{ notes: "New note" }]);
  });

  test("reports a wrong current password", async () => {
    const { device } = await setUpDevice();

    const result = await device.runtime.authActions.changePassword({
      currentPassword: "wrong-password",
      newPassword: "new-password",
    });

    expect(result).toEqual({ status: "failed", reason: "wrong-password" });
  });
});

describe("signing out", () => {
  test("erases the records, queue, files and token", async () => {
    const { device } = await setUpDevice();
    await device.user.downloadExport("en");
    await device.importSessionImage();
    device.saveNotes("New note");

    await device.runtime.authActions.signOut();
    await device.waitUntilIdle();

    expect([...device.services.keyValueStorage.values.keys()]).toEqual([
      "device/installation",
    ]);
    expect(device.services.fileStorage.files.size).toBe(0);
    expect(await device.services.tokenStorage.readToken()).toBeNull();
  });

  test("erases the kept records of an account whose token was rejected", async () => {
    const { device, server } = await setUpDevice();
    server.expireTokens();
    await device.user.sync.syncNow();

    await device.runtime.authActions.signOut();

    expect([...device.services.keyValueStorage.values.keys()]).toEqual([
      "device/installation",
    ]);
  });

  test("is completed at the next launch after an interruption", async () => {
    const { device } = await setUpDevice();
    device.services.keyValueStorage.stopAfterWrites(1);
    device.runtime.authActions.signOut();

    await device.restart();

    expect(device.getAuthState()).toEqual({
      status: "signed-out",
      previousEmail: null,
    });
    expect([...device.services.keyValueStorage.values.keys()]).toEqual([
      "device/installation",
    ]);
  });
});

test("deleting the account erases it from the server and the device", async () => {
  const { device, server, account } = await setUpDevice();

  const result = await device.runtime.authActions.deleteAccount({
    currentPassword: account.password,
  });

  expect(result).toEqual({ status: "succeeded" });
  expect(server.hasAccount(account.email)).toBe(false);
  expect([...device.services.keyValueStorage.values.keys()]).toEqual([
    "device/installation",
  ]);
});

describe("the export", () => {
  test("stays in the cache until the next launch", async () => {
    const { device, account } = await setUpDevice();
    const { files } = device.services.fileStorage;

    await device.user.downloadExport("en");
    expect([...files.keys()]).toEqual([
      `file:///cache/shared/${account.user.id}/aplomb-export-2027-01-09.zip`,
    ]);

    await device.restart();
    expect(files.size).toBe(0);
  });

  test("fails while offline", async () => {
    const { device } = await setUpOfflineDevice();

    expect(await device.user.downloadExport("en")).toEqual({
      status: "failed",
    });
  });
});
