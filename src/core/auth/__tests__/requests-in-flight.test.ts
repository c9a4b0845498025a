import { advanceTime, setUpDevice } from "../../__tests__/test-practice";

const DELAY_MS = 1_000;

/** The next request that matches `scope` reaches the server after `DELAY_MS`. */
async function setUpDelayedRequest(scope) {
  const setup = await setUpDevice();
  setup.server.setFault({
    type: "delay",
    delayMs: DELAY_MS,
    requestCount: 1,
    ...scope,
  });
  return { ...setup, authActions: setup.device.runtime.authActions };
}

function signInOtherUser({ server, device }) {
  const { email, password } = server.createAccount({
    email: "colleague@example.com",
  });
  return device.signIn({ email, password });
}

test.each(["signOut", "requireSignIn"])(
  "an export that arrives after %s is discarded",
  async (actionName) => {
    const { device, authActions } = await setUpDelayedRequest({
      path: "/account/export",
    });
    const download = device.user.downloadExport("en");
    await advanceTime();

    await authActions[actionName]();
    await advanceTime(DELAY_MS);

    expect(await download).toEqual({ status: "failed" });
    expect(device.services.fileStorage.files.size).toBe(0);
  },
);

test("an export that arrives after another user signed in leaves that user's export intact", async () => {
  const setup = await setUpDelayedRequest({ path: "/account/export" });
  const { device, authActions } = setup;
  device.user.downloadExport("en");
  await advanceTime();
  await authActions.requireSignIn();
  await signInOtherUser(setup);
  await device.user.downloadExport("en");
  const { files } = device.services.fileStorage;
  const [[uri, bytes]] = files;

  await advanceTime(DELAY_MS);

  expect(files.get(uri)).toBe(bytes);
});

test("a pull in flight at sign-out stores nothing", async () => {
  const { device, account, patient, authActions } = await setUpDelayedRequest({
    path: "/sync",
  });
  account.seedRows({ patients: [{ ...patient, notes: "Tablet note" }] });
  await advanceTime();

  await authActions.signOut();
  await advanceTime(DELAY_MS);

  expect([...device.services.keyValueStorage.values.keys()]).toEqual([
    "device/installation",
  ]);
});

test("an upload in flight is not repeated for the next user", async () => {
  const setup = await setUpDelayedRequest({ path: "/images" });
  const { device, authActions } = setup;
  await device.importSessionImage();
  await advanceTime();
  await authActions.requireSignIn();
  const requestCount = device.listRequests().length;

  await signInOtherUser(setup);
  await advanceTime(10 * DELAY_MS);

  expect(device.listRequests(requestCount)).toEqual([
    "POST /auth/login",
    "GET /sync",
  ]);
});

describe("a password change that revokes the token of", () => {
  const PASSWORDS = {
    currentPassword: "correct-password",
    newPassword: "new-password",
  };

  test("an edit in flight sends the edit again", async () => {
    const { device, account, authActions } = await setUpDelayedRequest({
      method: "PUT",
    });
    await device.saveNotes("New note");
    await advanceTime();

    await authActions.changePassword(PASSWORDS);
    await advanceTime(2 * DELAY_MS);

    expect(account.getRows().patients).toMatchObject([{ notes: "New note" }]);
  });

  test("an upload in flight sends the image again", async () => {
    const { device, account, authActions } = await setUpDelayedRequest({
      path: "/images",
    });
    await device.importSessionImage();
    await advanceTime();

    await authActions.changePassword(PASSWORDS);
    await advanceTime(2 * DELAY_MS);
    await device.waitUntilIdle();

    expect(account.getRows().images).toHaveLength(1);
  });
});
