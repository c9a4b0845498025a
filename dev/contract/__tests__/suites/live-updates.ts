import { buildPatient } from "../../../fakes/row-factories";
import { waitUntil } from "../../../testing/wait-until";
import { PASSWORD, type ContractApi } from "../support/contract-api";
import { storePatient } from "../support/stored-rows";

export function describeLiveUpdates(api: ContractApi) {
  describe("WS /sync/live", () => {
    let socket: Awaited<ReturnType<ContractApi["openSocket"]>>;

    async function connectNewAccount() {
      const account = await api.registerAccount();
      socket = await api.openSocket(JSON.stringify({ token: account.token }));
      return account;
    }

    afterEach(() => socket.close());

    test("sends lastWriteAt at once and after a write", async () => {
      const account = await connectNewAccount();

      const { data } = await account.putRow("patients", buildPatient());

      await waitUntil(() => socket.messages.length >= 2);
      expect(socket.messages).toEqual([
        { lastWriteAt: null },
        { lastWriteAt: data.lastWriteAt },
      ]);
    });

    test("sends nothing for another account's write", async () => {
      const account = await connectNewAccount();

      await storePatient(await api.connectDevice());
      const { data } = await account.putRow("patients", buildPatient());

      await waitUntil(() => socket.messages.length >= 2);
      expect(socket.messages[1]).toEqual({ lastWriteAt: data.lastWriteAt });
    });

    test("answers a heartbeat", async () => {
      await connectNewAccount();

      socket.sendMessage(JSON.stringify({ type: "ping" }));

      await waitUntil(() => socket.messages.length >= 2);
      expect(socket.messages[1]).toEqual({ lastWriteAt: null });
    });

    test.each(['{"token":"invalid"}', "not JSON"])(
      "closes with 4401 after the first message %s",
      async (message) => {
        socket = await api.openSocket(message);

        expect(socket).toMatchObject({ messages: [], closeCodes: [4401] });
      },
    );

    test.each(["/account/password", "/account/delete"])(
      "closes with 4401 when %s revokes the token",
      async (path) => {
        const { client } = await connectNewAccount();

        await client.post(path, {
          currentPassword: PASSWORD,
          newPassword: "second-password",
        });

        await waitUntil(() => socket.closeCodes.length > 0);
        expect(socket.closeCodes).toEqual([4401]);
      },
    );
  });
}
