import { randomUUID } from "node:crypto";

import type { LoginRequest } from "../../src/core/api/generated/types.gen";
import { zAuthResponse } from "../../src/core/api/generated/zod.gen";
import type { Clock } from "../../src/core/services/device-services";
import type { ApiTransport } from "../../src/core/services/network-services";
import { createFakeServer } from "../fake-server/fake-server";
import { createTestClient } from "../fake-server/test-client";
import { createNodeTransport } from "../runner/node-transport";

/** Small, so that a pull is often interrupted between a child and its parent. */
const FAKE_PAGE_SIZE = 3;

interface SimulatedUser {
  readonly credentials: LoginRequest;
  readonly token: string;
}

/** An empty account on the server under test. */
export interface SimulatedAccount extends SimulatedUser {
  readonly transport: ApiTransport;
  readonly clock: Clock;
  /** Null when the server cannot be restored within a history. */
  readonly backups: {
    takeBackup(): Promise<void> | void;
    restoreBackup(): Promise<void> | void;
  } | null;
}

export function createFakeServerAccount(): SimulatedAccount {
  // Independent of real time, so that a history replays with the same conflict winners.
  let timeMs = Date.UTC(2027, 0, 9);
  const clock = { getCurrentTime: () => new Date(++timeMs) };
  const server = createFakeServer({ clock, pageSize: FAKE_PAGE_SIZE });
  const { email, password, token } = server.createAccount();
  let backup = server.takeBackup();
  return {
    transport: server.createTransport(),
    credentials: { email, password },
    token,
    clock,
    backups: {
      takeBackup() {
        backup = server.takeBackup();
      },
      restoreBackup: () => server.restoreBackup(backup),
    },
  };
}

export async function registerUser(
  transport: ApiTransport,
): Promise<SimulatedUser> {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
  };
  const response = await createTestClient(transport).post(
    "/auth/register",
    credentials,
  );
  return { credentials, token: zAuthResponse.parse(response.data).token };
}

export async function createRealServerAccount(
  baseUrl: string,
): Promise<SimulatedAccount> {
  const transport = createNodeTransport(baseUrl);
  return {
    ...(await registerUser(transport)),
    transport,
    clock: { getCurrentTime: () => new Date() },
    backups: null,
  };
}
