import { once } from "node:events";
import type { Server } from "node:net";
import { connect, createServer } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error(`server must listen on a TCP port, got ${address}`);
  }
  return address.port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  const port = getListeningPort(server);
  await once(server.close(), "close");
  return port;
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on("error", () => resolve(false));
  });
}
