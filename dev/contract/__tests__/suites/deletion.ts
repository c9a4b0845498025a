import { randomUUID } from "node:crypto";

import {
  buildCycle,
  buildPatient,
  buildSession,
} from "../../../fakes/row-factories";
import { TIMESTAMP, type ContractApi } from "../support/contract-api";
import {
  NEWER,
  storeConflict,
  storePatient,
  storePatientTree,
  storeRow,
} from "../support/stored-rows";

export function describeDeletion(api: ContractApi) {
  describe("DELETE", () => {
    test.each([
      [
        "patients",
        "patient",
        [
          "conflicts",
          "cycles",
          "images",
          "patients",
          "rebalancing-records",
          "sessions",
        ],
      ],
      [
        "cycles",
        "cycle",
        ["conflicts", "cycles", "images", "rebalancing-records", "sessions"],
      ],
      [
        "sessions",
        "session",
        ["conflicts", "images", "rebalancing-records", "sessions"],
      ],
      ["images", "image", ["images"]],
    ] as const)(
      "on %s leaves a tombstone for each removed row",
      async (collection, rowName, expectedCollections) => {
        const device = await api.connectDevice();
        const tree = await storePatientTree(device);
        await storeConflict(device, "sessions", tree.session);

        const { data } = await device.deleteRow(collection, tree[rowName].id);

        const { deletions, changes } = await device.pullChanges();
        expect(deletions.map((deletion) => deletion.collection).sort()).toEqual(
          expectedCollections,
        );
        expect(deletions).toContainEqual({
          collection,
          id: tree[rowName].id,
          patientId: tree.patient.id,
          serverUpdatedAt: data.lastWriteAt,
        });
        expect(data.deletions).toEqual(expect.arrayContaining(deletions));
        expect(Object.values(changes).flat()).toHaveLength(
          6 - expectedCollections.length,
        );
      },
    );

    test("on an unknown id leaves a tombstone", async () => {
      const device = await api.connectDevice();
      const id = randomUUID();

      const { data } = await device.deleteRow("cycles", id);

      expect(data.deletions).toEqual([
        {
          collection: "cycles",
          id,
          patientId: null,
          serverUpdatedAt: TIMESTAMP,
        },
      ]);
    });

    test("on a deleted id returns the same tombstone", async () => {
      const device = await api.connectDevice();
      const patient = await storePatient(device);
      const firstResponse = await device.deleteRow("patients", patient.id);

      expect((await device.deleteRow("patients", patient.id)).data).toEqual(
        firstResponse.data,
      );
    });

    test("on a conflict keeps its record", async () => {
      const device = await api.connectDevice();
      const patient = await storePatient(device);
      const conflict = await storeConflict(device, "patients", patient);

      await device.deleteRow("conflicts", conflict.id);

      expect((await device.pullChanges()).changes).toMatchObject({
        patients: [{ id: patient.id }],
        conflicts: [],
      });
    });

    test.each(["list-items", "rebalancing-records", "profiles"] as const)(
      "on %s gets 405",
      async (collection) => {
        const device = await api.connectDevice();

        expect((await device.deleteRow(collection, randomUUID())).status).toBe(
          405,
        );
      },
    );

    test.each([
      ["patients", (id: string) => buildPatient({ id, updatedAt: NEWER })],
      ["cycles", (patientId: string) => buildCycle({ patientId })],
      ["sessions", (patientId: string) => buildSession({ patientId })],
    ] as const)(
      "on a patient makes a later write to its %s a 410",
      async (collection, buildRow) => {
        const device = await api.connectDevice();
        const patient = await storePatient(device);
        await device.deleteRow("patients", patient.id);

        expect(
          (await device.putRow(collection, buildRow(patient.id))).status,
        ).toBe(410);
      },
    );
  });

  describe("DELETE with since", () => {
    async function createSyncedDevice() {
      const device = await api.connectDevice();
      const tree = await storePatientTree(device);
      const { cursor } = await device.pullChanges();
      return { device, tree, cursor, otherDevice: await api.connectDevice() };
    }

    test.each([
      ["patients", "patient"],
      ["cycles", "cycle"],
      ["sessions", "session"],
      ["images", "image"],
    ] as const)(
      "on %s gets 409 after another device wrote under the patient",
      async (collection, rowName) => {
        const { device, otherDevice, tree, cursor } =
          await createSyncedDevice();
        await storeRow(otherDevice, "rebalancing-records", {
          ...tree.record,
          nrs: 4,
        });

        const response = await device.deleteRow(
          collection,
          tree[rowName].id,
          cursor,
        );

        expect([response.status, response.data]).toEqual([
          409,
          { detail: expect.any(String) },
        ]);
        expect((await device.pullChanges()).deletions).toEqual([]);
      },
    );

    test("gets 409 after a conflict arose from the device's own write", async () => {
      const { device, tree, cursor } = await createSyncedDevice();
      await storeConflict(device, "sessions", tree.session);

      expect(
        (await device.deleteRow("patients", tree.patient.id, cursor)).status,
      ).toBe(409);
    });

    test("ignores the device's own writes", async () => {
      const { device, tree, cursor } = await createSyncedDevice();
      await storeRow(device, "sessions", { ...tree.session, notes: "own" });

      expect(
        (await device.deleteRow("patients", tree.patient.id, cursor)).status,
      ).toBe(200);
    });

    test("ignores writes under another patient", async () => {
      const { device, otherDevice, tree, cursor } = await createSyncedDevice();
      await storePatient(otherDevice);

      expect(
        (await device.deleteRow("patients", tree.patient.id, cursor)).status,
      ).toBe(200);
    });

    test("ignores another device's writes up to the cursor", async () => {
      const { otherDevice, tree, cursor } = await createSyncedDevice();

      expect(
        (await otherDevice.deleteRow("patients", tree.patient.id, cursor))
          .status,
      ).toBe(200);
    });
  });
}
