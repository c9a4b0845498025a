import { createApiTransport } from "../api-transport";
import { PLATFORMS, setPlatform } from "./mocks/platform";

// Node has no XMLHttpRequest, so the real `getAdapter` would throw.
jest.mock("axios", () => ({ getAdapter: (name: string) => `${name} adapter` }));

function openSocket() {
  const WebSocket = jest
    .fn()
    .mockReturnValue({ send: jest.fn(), close: jest.fn() });
  Object.assign(globalThis, { WebSocket });
  const listeners = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = createApiTransport(undefined).openSocket(
    "wss://api.example.com/live",
    listeners,
  );
  return { socket, listeners, webSocket: WebSocket.mock.results[0]?.value };
}

test.each([
  ["ios", undefined, "http://localhost:8000"],
  ["android", undefined, "http://10.0.2.2:8000"],
  ["android", "", "http://10.0.2.2:8000"],
  ["ios", "https://example.com/api/", "https://example.com/api"],
  ["android", "https://api.example.com", "https://api.example.com"],
] as const)("on %s resolves API_URL %p to %s", (platform, apiUrl, expected) => {
  setPlatform(platform);

  expect(createApiTransport(apiUrl).baseUrl).toBe(expected);
});

test("uses XMLHttpRequest, which uploads a file part from its URI", () => {
  expect(createApiTransport(undefined).httpAdapter).toBe("xhr adapter");
});

describe.each(PLATFORMS)("a socket on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("forwards its events", () => {
    const { listeners, webSocket } = openSocket();

    webSocket.onopen();
    webSocket.onmessage({ data: "changed" });
    webSocket.onclose({ code: 4401 });

    expect(listeners.onOpen).toHaveBeenCalledTimes(1);
    expect(listeners.onMessage.mock.calls).toEqual([["changed"]]);
    expect(listeners.onClose.mock.calls).toEqual([[4401]]);
  });

  test("sends a message", () => {
    const { socket, webSocket } = openSocket();
    webSocket.onopen();

    socket.sendMessage("ping");

    expect(webSocket.send).toHaveBeenCalledWith("ping");
  });

  test("drops a message that arrives after close", () => {
    const { socket, listeners, webSocket } = openSocket();

    socket.close();
    webSocket.onmessage({ data: "changed" });

    expect(listeners.onMessage).not.toHaveBeenCalled();
  });
});

test("closes again when Android opens a socket that was closed while connecting", () => {
  setPlatform("android");
  const { socket, listeners, webSocket } = openSocket();

  socket.close();
  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
  expect(listeners.onOpen).not.toHaveBeenCalled();
});
