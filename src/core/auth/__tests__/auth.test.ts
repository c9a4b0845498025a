import {
  setUpDevice,
  setUpOfflineDevice,
  setUpSignedOutDevice,
} from "../../__tests__/test-practice";

describe("signing in", () => {
  test("ignores the email's letter case and spaces", async () => {
    const { device, credentials } = await setUpSignedOutDevice();

    await device.signIn({ ...credentials, email: " Therapist@Example.com " });

    expect(device.getAuthState()).toMatchObject({
      status: "signed-in",
      user: { email: "therapist@example.com" },
      hasEnteredPassword: true,
    });
  });

  test("reports a wrong password", async () => {
    const { device, credentials } = await setUpSignedOutDevice();

    const result = await device.signIn({
      ...credentials,
      password: "wrong-password",
    });

    expect(result).toEqual({ status: "failed", reason: "wrong-credentials" });
  });

  test.each([
    [{ type: "network-error" }, "unreachable"],
    [{ type: "status", status: 500 }, "unreachable"],
    [{ type: "status", status: 200 }, "unreachable"],
    [{ type: "status", status: 429 }, "rate-limited"],
  ])("reports the fault %j as %s", async (fault, reason) => {
    const { device, server } = await setUpSignedOutDevice();
    server.setFault(fault);

    expect(await device.signIn()).toEqual({ status: "failed", reason });
  });

  test("reports a keychain that cannot store the token", async () => {
    const { device } = await setUpSignedOutDevice();
    device.services.tokenStorage.setFailing(true);

    expect(await device.signIn()).toEqual({
      status: "failed",
      reason: "storage-failed",
    });
  });
});

test("registering reports an email that is in use", async () => {
  const { device, credentials } = await setUpSignedOutDevice();

  const result = await device.runtime.authActions.register(credentials);

  expect(result).toEqual({ status: "failed", reason: "email-taken" });
});

describe("launching", () => {
  test("opens offline on the cached records", async () => {
    const { device } = await setUpOfflineDevice();

    await device.restart();

    expect(device.getAuthState()).toMatchObject({
      status: "signed-in",
      hasEnteredPassword: false,
    });
    expect(device.getIndex()).toMatchObject([{ lastName: "Marchetti" }]);
  });

  test("offers a retry after a failed keychain read", async () => {
    const { device } = await setUpDevice();
    device.services.tokenStorage.setFailing(true);
    await device.restart();
    device.services.tokenStorage.setFailing(false);

    device.getAuthState().retry();
    await device.waitUntilIdle();

    expect(device.getIndex()).toMatchObject([{ lastName: "Marchetti" }]);
  });

  test("shows an error, not Sign-in, after a failed storage read", async () => {
    const { device } = await setUpDevice();
    device.services.keyValueStorage.setReadsFailing(true);

    await device.restart();

    expect(device.getAuthState().status).toBe("failed");
  });

  test("keeps the device id", async () => {
    const { device } = await setUpDevice();
    const { requests } = device.services.apiTransport;
    const deviceId = requests.at(-1).headers["x-device-id"];

    await device.restart();

    expect(deviceId).toHaveLength(36);
    expect(requests.at(-1).headers["x-device-id"]).toBe(deviceId);
  });
});

describe("an expired token", () => {
  async function expireTokenWithUnsentEdit() {
    const setup = await setUpOfflineDevice();
    await setup.device.saveNotes("Offline note");
    setup.server.expireTokens();
    await setup.device.goOnline();
    return setup;
  }

  test("is cleared, and Sign-in shows", async () => {
    const { device } = await expireTokenWithUnsentEdit();

    expect(device.getAuthState()).toEqual({
      status: "signed-out",
      previousEmail: "therapist@example.com",
    });
    expect(await device.services.tokenStorage.readToken()).toBeNull();
  });

  test("keeps the edit, which syncs at the next sign-in", async () => {
    const { device, account } = await expireTokenWithUnsentEdit();
    await device.restart();

    await device.signIn();

    expect(account.getRows().patients).toMatchObject([
      { notes: "Offline note" },
    ]);
  });

  test("lets another user see and send nothing", async () => {
    const { device, server } = await expireTokenWithUnsentEdit();
    const { email, password } = server.createAccount({
      email: "colleague@example.com",
    });
    const requestCount = device.listRequests().length;

    await device.signIn({ email, password });

    expect(device.getIndex()).toEqual([]);
    expect(device.listRequests(requestCount)).toEqual([
      "POST /auth/login",
      "GET /sync",
    ]);
  });
});
