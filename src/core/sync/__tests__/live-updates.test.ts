import {
  advanceTime,
  installFakeTimers,
  setUpDevice,
} from "../../__tests__/test-practice";
import { createLiveUpdates } from "../live-updates";

function connectLiveUpdates() {
  installFakeTimers();
  const sockets = [];
  const reportRejectedToken = jest.fn();
  createLiveUpdates({
    transport: {
      baseUrl: "https://api.aplomb.test",
      openSocket(url, listeners) {
        sockets.push({
          url,
          ...listeners,
          sendMessage: jest.fn(),
          close: jest.fn(),
        });
        return sockets.at(-1);
      },
    },
    tokenSource: { getToken: () => "secret-token", reportRejectedToken },
    onConnected: jest.fn(),
    onLastWrite: jest.fn(),
  }).connect();
  sockets[0].onOpen();
  sockets[0].onMessage('{"lastWriteAt":null}');
  return { sockets, reportRejectedToken };
}

test("sends the token in the first message, not in the URL", () => {
  const { sockets } = connectLiveUpdates();

  expect(sockets[0].url).toBe("wss://api.aplomb.test/sync/live");
  expect(sockets[0].sendMessage.mock.calls).toEqual([
    ['{"token":"secret-token"}'],
  ]);
});

test("sends a heartbeat after 25 seconds of silence", async () => {
  const { sockets } = connectLiveUpdates();

  await advanceTime(25_000);

  expect(sockets[0].sendMessage).toHaveBeenLastCalledWith('{"type":"ping"}');
});

test("replaces a socket that does not answer a heartbeat", async () => {
  const { sockets } = connectLiveUpdates();

  await advanceTime(25_000 + 15_000 + 1_000);

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(2);
});

test("reconnects after the socket closes", async () => {
  const { sockets } = connectLiveUpdates();

  sockets[0].onClose(1006);
  await advanceTime(1_000);

  expect(sockets).toHaveLength(2);
});

test("reports a token that the server rejects", () => {
  const { sockets, reportRejectedToken } = connectLiveUpdates();

  sockets[0].onClose(4401);

  expect(reportRejectedToken).toHaveBeenCalledWith("secret-token");
});

test("another device's edit appears without a refresh", async () => {
  const { device, account, patient } = await setUpDevice();

  account.seedRows({ patients: [{ ...patient, lastName: "Conti" }] });
  await advanceTime();

  expect(device.getIndex()[0].lastName).toBe("Conti");
});

test("an edit made while the app is in the background arrives on foreground", async () => {
  const { device, account, patient } = await setUpDevice();
  device.services.appLifecycle.setState("background");
  await advanceTime();

  account.seedRows({ patients: [{ ...patient, lastName: "Conti" }] });
  await advanceTime(60_000);
  expect(device.getIndex()[0].lastName).toBe("Marchetti");

  device.services.appLifecycle.setState("foreground");
  await advanceTime();
  expect(device.getIndex()[0].lastName).toBe("Conti");
});
