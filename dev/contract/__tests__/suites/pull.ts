import { buildCycle } from "../../../fakes/row-factories";
import { buildPut, pushWrites } from "../support/batch-writes";
import type { ContractApi } from "../support/contract-api";
import {
  storePatient,
  storePatientTree,
  storeRow,
} from "../support/stored-rows";

export function describePull(api: ContractApi) {
  async function createAccountWith1001Rows() {
    const account = await api.registerAccount();
    const { id: patientId } = await storePatient(account);
    for (let batchIndex = 0; batchIndex < 5; batchIndex += 1) {
      await pushWrites(
        account,
        Array.from({ length: 200 }, () =>
          buildPut("cycles", buildCycle({ patientId })),
        ),
      );
    }
    return { account, patientId };
  }

  describe("GET /sync", () => {
    test("a new account has no cursor and no lastWriteAt", async () => {
      const account = await api.registerAccount();

      expect(await account.pullChanges()).toMatchObject({
        cursor: null,
        lastWriteAt: null,
        hasMore: false,
        totalRowCount: 0,
      });
    });

    test("totalRowCount of a first pull counts rows and tombstones", async () => {
      const account = await api.registerAccount();
      const { image } = await storePatientTree(account);
      await account.deleteRow("images", image.id);

      expect(await account.pullChanges()).toMatchObject({
        totalRowCount: 5,
        deletions: [{ id: image.id }],
      });
    });

    test("a pull returns only the rows written after its cursor", async () => {
      const device = await api.connectDevice();
      const patient = await storePatient(device);
      await storePatient(device);
      const { cursor } = await device.pullChanges();
      await storeRow(device, "patients", { ...patient, notes: "edited" });

      expect(await device.pullChanges(cursor)).toMatchObject({
        changes: { patients: [{ id: patient.id, notes: "edited" }] },
        totalRowCount: null,
      });
    });

    test("a pull without changes keeps the cursor", async () => {
      const device = await api.connectDevice();
      await storePatient(device);
      const { cursor } = await device.pullChanges();

      expect(await device.pullChanges(cursor)).toMatchObject({
        changes: { patients: [] },
        cursor,
        hasMore: false,
      });
    });

    test("concurrent writes get distinct timestamps", async () => {
      const device = await api.connectDevice();

      await Promise.all(Array.from({ length: 20 }, () => storePatient(device)));

      const { patients } = (await device.pullChanges()).changes;
      expect(
        new Set(patients.map((patient) => patient.serverUpdatedAt)).size,
      ).toBe(20);
    });

    test("a page holds 1,000 rows", async () => {
      const { account } = await createAccountWith1001Rows();

      const firstPage = await account.pullChanges();
      const secondPage = await account.pullChanges(firstPage.cursor);

      expect([
        firstPage.changes.cycles.length,
        firstPage.hasMore,
        firstPage.totalRowCount,
      ]).toEqual([999, true, 1001]);
      expect([secondPage.changes.cycles.length, secondPage.hasMore]).toEqual([
        1,
        false,
      ]);
    });

    test("rows that share a timestamp stay on one page", async () => {
      const { account, patientId } = await createAccountWith1001Rows();
      await account.deleteRow("patients", patientId);

      const page = await account.pullChanges();

      expect([page.deletions.length, page.hasMore]).toEqual([1001, false]);
    });
  });
}
