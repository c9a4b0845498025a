import { waitUntil } from "../../../testing/wait-until";
import {
  generateEmail,
  PASSWORD,
  type ContractApi,
} from "../support/contract-api";

const NEW_PASSWORD = "second-password";

function getWrongCode(code: string) {
  return code === "00000000" ? "11111111" : "00000000";
}

export function describePasswordReset(api: ContractApi) {
  async function requestReset(email: string) {
    return (await api.createClient().post("/auth/reset", { email })).status;
  }

  async function receiveCode(email: string) {
    const codeIndex = api.getResetCodes(email).length;
    expect(await requestReset(email)).toBe(204);
    await waitUntil(() => api.getResetCodes(email).length > codeIndex);
    return api.getResetCodes(email)[codeIndex];
  }

  async function confirmReset(email: string, code: string) {
    const body = { email, code, password: NEW_PASSWORD };
    return (await api.createClient().post("/auth/reset/confirm", body)).status;
  }

  describe("password reset", () => {
    test("the emailed code replaces the password and revokes tokens", async () => {
      const { email, client } = await api.registerAccount();

      expect(await confirmReset(email, await receiveCode(email))).toBe(204);

      expect((await api.logInUser(email, PASSWORD)).status).toBe(401);
      expect((await api.logInUser(email, NEW_PASSWORD)).status).toBe(200);
      expect((await client.get("/sync")).status).toBe(401);
    });

    test("a code may be typed with spaces", async () => {
      const { email } = await api.registerAccount();
      const code = await receiveCode(email);

      expect(
        await confirmReset(email, ` ${code.slice(0, 4)} ${code.slice(4)}`),
      ).toBe(204);
    });

    test("a code works once", async () => {
      const { email } = await api.registerAccount();
      const code = await receiveCode(email);
      await confirmReset(email, code);

      expect(await confirmReset(email, code)).toBe(400);
    });

    test("a new code voids the previous one", async () => {
      const { email } = await api.registerAccount();
      const firstCode = await receiveCode(email);
      await receiveCode(email);

      expect(await confirmReset(email, firstCode)).toBe(400);
    });

    test.each([
      [4, 204],
      [5, 400],
    ])(
      "after %i wrong codes the right one gets %i",
      async (wrongCount, expectedStatus) => {
        const { email } = await api.registerAccount();
        const code = await receiveCode(email);
        for (let index = 0; index < wrongCount; index += 1) {
          expect(await confirmReset(email, getWrongCode(code))).toBe(400);
        }

        expect(await confirmReset(email, code)).toBe(expectedStatus);
      },
    );

    test.each([
      ["a registered", async () => (await api.registerAccount()).email],
      ["an unknown", async () => generateEmail()],
    ])("%s email gets three requests an hour", async (_title, getEmail) => {
      const email = await getEmail();

      const statuses = await Promise.all(
        [1, 2, 3, 4].map(() => requestReset(email)),
      );

      expect(statuses.sort()).toEqual([204, 204, 204, 429]);
    });

    test("a code for an unknown email gets 400", async () => {
      expect(await confirmReset(generateEmail(), "12345678")).toBe(400);
    });
  });
}
