import { strFromU8, unzipSync } from "fflate";

import { PASSWORD, type ContractApi } from "../support/contract-api";
import { JPEG } from "../support/device";
import { storePatientTree } from "../support/stored-rows";

const NEW_PASSWORD = "second-password";

export function describeAccount(api: ContractApi) {
  describe("account", () => {
    test("changing the password replaces it and the token", async () => {
      const { client, email } = await api.registerAccount();

      const response = await client.post("/account/password", {
        currentPassword: PASSWORD,
        newPassword: NEW_PASSWORD,
      });

      expect((await client.get("/sync")).status).toBe(401);
      expect(
        (await api.createClient(response.data.token).get("/sync")).status,
      ).toBe(200);
      expect((await api.logInUser(email, NEW_PASSWORD)).status).toBe(200);
    });

    test.each(["/account/password", "/account/delete"])(
      "%s with a wrong password returns 403 and keeps the token",
      async (path) => {
        const { client } = await api.connectDevice();

        const response = await client.post(path, {
          currentPassword: "wrong",
          newPassword: NEW_PASSWORD,
        });

        expect(response.status).toBe(403);
        expect((await client.get("/sync")).status).toBe(200);
      },
    );

    test("deleting the account ends its token and its sign-in", async () => {
      const account = await api.registerAccount();
      await storePatientTree(account);

      const response = await account.client.post("/account/delete", {
        currentPassword: PASSWORD,
      });

      expect(response.status).toBe(204);
      expect((await account.client.get("/sync")).status).toBe(401);
      expect((await api.logInUser(account.email, PASSWORD)).status).toBe(401);
    });

    test("the export is a ZIP of this account's rows and images", async () => {
      await storePatientTree(await api.connectDevice());
      const account = await api.registerAccount();
      const { image } = await storePatientTree(account);
      const { changes } = await account.pullChanges();

      const files = unzipSync(await account.downloadFile("/account/export"));

      expect(JSON.parse(strFromU8(files["records.json"]))).toEqual({
        user: account.user,
        ...changes,
      });
      expect(
        Object.keys(files).filter((name) => name.endsWith(".jpg")),
      ).toEqual([`images/${image.id}.jpg`]);
      expect(Buffer.from(files[`images/${image.id}.jpg`])).toEqual(JPEG);
    });
  });
}
