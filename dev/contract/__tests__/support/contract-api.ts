import { randomUUID } from "node:crypto";

import { zAuthResponse } from "../../../../src/core/api/generated/zod.gen";
import { createTestClient } from "../../../fake-server/test-client";
import { waitUntil } from "../../../testing/wait-until";
import { createDevice } from "./device";
import type { Target } from "./targets";

export const PASSWORD = "first-password";
export const TIMESTAMP = expect.stringMatching(
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/,
);

export type ContractApi = ReturnType<typeof createContractApi>;

export function generateEmail() {
  return `therapist-${randomUUID()}@example.com`;
}

export function createContractApi(getTarget: () => Target) {
  let sharedAccount: ReturnType<typeof registerAccount> | undefined;

  const createClient = (token?: string) =>
    createTestClient(getTarget().transport, token);

  async function registerAccount() {
    const email = generateEmail();
    const response = await createClient().post("/auth/register", {
      email,
      password: PASSWORD,
    });
    const { token, user } = zAuthResponse.parse(response.data);
    return { ...createDevice(getTarget().transport, token), email, user };
  }

  return {
    createClient,
    registerAccount,
    getResetCodes: (email: string) => getTarget().getResetCodes(email),
    takeBackup: () => getTarget().takeBackup(),
    logInUser: (email: string, password: string) =>
      createClient().post("/auth/login", { email, password }),

    /** Returns a new device of one shared account, because hashing a password is slow. */
    async connectDevice() {
      const account = await (sharedAccount ??= registerAccount());
      const { lastWriteAt } = await account.pullChanges();
      return {
        ...createDevice(getTarget().transport, account.token, lastWriteAt),
        user: account.user,
      };
    },

    /** Resolves once the server has answered `firstMessage` or closed the socket. */
    async openSocket(firstMessage: string) {
      const { transport } = getTarget();
      const messages: unknown[] = [];
      const closeCodes: number[] = [];
      const socket = transport.openSocket(
        `${transport.baseUrl.replace("http", "ws")}/sync/live`,
        {
          onOpen: () => socket.sendMessage(firstMessage),
          onMessage: (message) => messages.push(JSON.parse(message)),
          onClose: (code) => closeCodes.push(code),
        },
      );
      await waitUntil(() => messages.length + closeCodes.length > 0);
      return { ...socket, messages, closeCodes };
    },
  };
}
