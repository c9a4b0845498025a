import { createFakeServices } from "../../fakes/fake-services";
import { buildPatient } from "../../fakes/row-factories";
import { createFakeServer } from "../fake-server";
import { createTestClient } from "../test-client";

function createDevice(
  server = createFakeServer(),
  account = server.createAccount(),
) {
  const services = createFakeServices({ server });
  const client = createTestClient(services.apiTransport, account.token);
  const patient = buildPatient();
  /** Resolves with the status, or with axios's error code. */
  const putPatient = () =>
    client.put(`/patients/${patient.id}`, patient, { timeout: 15_000 }).then(
      (response) => response.status,
      (error) => error.code,
    );
  return { ...services, server, account, client, putPatient };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([401, 409, 500])(
  "a %i fault does not apply the request",
  async (status) => {
    const { server, account, putPatient } = createDevice();
    server.setFault({ type: "status", status });

    expect(await putPatient()).toBe(status);
    expect(account.getRows().patients).toHaveLength(0);
  },
);

test("a fault affects only requests that match its method and path", async () => {
  const { server, client, putPatient } = createDevice();
  server.setFault({
    type: "status",
    status: 500,
    method: "GET",
    path: "/sync",
  });

  expect(await putPatient()).toBe(200);
  expect((await client.get("/health")).status).toBe(200);
  expect((await client.get("/sync")).status).toBe(500);
});

test("a fault ends after its requestCount", async () => {
  const { server, putPatient } = createDevice();
  server.setFault({ type: "network-error", requestCount: 1 });

  expect([await putPatient(), await putPatient()]).toEqual([
    "ERR_NETWORK",
    200,
  ]);
});

test("a device's fault does not affect another device", async () => {
  const phone = createDevice();
  const tablet = createDevice(phone.server, phone.account);
  phone.apiTransport.setFault({ type: "status", status: 500 });

  expect([await phone.putPatient(), await tablet.putPatient()]).toEqual([
    500, 200,
  ]);
});

test("a delay fault applies the request after delayMs", async () => {
  const { server, account, putPatient } = createDevice();
  server.setFault({ type: "delay", delayMs: 4000 });
  const result = putPatient();

  await jest.advanceTimersByTimeAsync(3999);
  expect(account.getRows().patients).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(await result).toBe(200);
});

test("a no-response fault ends at the request's timeout", async () => {
  const { server, putPatient } = createDevice();
  server.setFault({ type: "no-response" });
  const result = putPatient();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe("ECONNABORTED");
});

test("clearing a no-response fault fails its pending requests", async () => {
  const { server, putPatient } = createDevice();
  server.setFault({ type: "no-response" });
  const result = putPatient();
  await jest.advanceTimersByTimeAsync(1);

  server.setFault(null);

  expect(await result).toBe("ERR_NETWORK");
});

test("a lost-response fault applies the request", async () => {
  const { server, account, putPatient } = createDevice();
  server.setFault({ type: "lost-response" });

  expect(await putPatient()).toBe("ERR_NETWORK");
  expect(account.getRows().patients).toHaveLength(1);
});

test("a duplicate-request fault returns the second response", async () => {
  const { server, client } = createDevice();
  server.setFault({ type: "duplicate-request" });

  const response = await client.post("/auth/register", {
    email: "new@example.com",
    password: "password-1",
  });

  expect(response.status).toBe(409);
  expect(server.hasAccount("new@example.com")).toBe(true);
});

test("going offline closes the device's socket once", async () => {
  const { apiTransport, networkStatus } = createDevice();
  const listeners = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  apiTransport.openSocket("wss://api.aplomb.test/sync/live", listeners);
  await jest.runAllTimersAsync();

  networkStatus.setOnline(false);
  await jest.runAllTimersAsync();

  expect(listeners.onClose.mock.calls).toEqual([[1006]]);
});
