import { randomUUID } from "node:crypto";

import { buildImage, buildPatient } from "../../../fakes/row-factories";
import { buildPut } from "../support/batch-writes";
import type { ContractApi } from "../support/contract-api";
import type { Device } from "../support/device";
import {
  OLDER,
  storeConflict,
  storePatient,
  storePatientTree,
} from "../support/stored-rows";

const UNLOGGED_TIMESTAMP = "2999-01-01T00:00:00.000Z";

const SYNC_REQUESTS = {
  "GET /sync": (device: Device) => device.client.get("/sync"),
  "POST /sync": (device: Device) =>
    device.client.post("/sync", {
      writes: [buildPut("patients", buildPatient())],
    }),
  PUT: (device: Device) => device.putRow("patients", buildPatient()),
  DELETE: (device: Device) => device.deleteRow("patients", randomUUID()),
  "POST /images": (device: Device) => device.uploadImage(buildImage()),
};

function setLastWriteAt(device: Device, lastWriteAt: string | null) {
  device.client.defaults.headers.common["X-Last-Write-At"] = lastWriteAt;
}

export function describeRestore(api: ContractApi) {
  /** Restores a backup that predates an edit of `notes`, which the device has cached. */
  async function loseEditInRestore() {
    const device = await api.connectDevice();
    const patient = await storePatient(device, { notes: "backed up" });
    const { lastWriteAt: backupLastWriteAt } = await device.pullChanges();
    const restoreBackup = api.takeBackup();
    const { data } = await device.putRow("patients", {
      ...patient,
      notes: "cached",
    });
    const conflict = await storeConflict(device, "patients", patient);
    restoreBackup();
    const cachedPatient = {
      ...data.changes.patients[0],
      cachedServerUpdatedAt: data.lastWriteAt,
    };
    return { device, patient, cachedPatient, conflict, backupLastWriteAt };
  }

  describe("restore detection", () => {
    test("an older logged X-Last-Write-At is accepted", async () => {
      const device = await api.connectDevice();
      await storePatient(device);
      setLastWriteAt(device, (await device.pullChanges()).lastWriteAt);
      await storePatient(device);

      expect((await device.client.get("/sync")).status).toBe(200);
    });

    test.each(Object.entries(SYNC_REQUESTS))(
      "%s with an unlogged X-Last-Write-At gets 412",
      async (_title, sendRequest) => {
        const device = await api.connectDevice();
        setLastWriteAt(device, UNLOGGED_TIMESTAMP);

        expect((await sendRequest(device)).status).toBe(412);
      },
    );

    test("412 comes before a known idempotency key", async () => {
      const device = await api.connectDevice();
      const patient = buildPatient();
      const key = randomUUID();
      await device.putRow("patients", patient, key);
      setLastWriteAt(device, UNLOGGED_TIMESTAMP);

      expect((await device.putRow("patients", patient, key)).status).toBe(412);
    });

    test("restorePointAt is null when no logged write is older", async () => {
      const device = await api.connectDevice();
      setLastWriteAt(device, OLDER);

      expect((await device.client.get("/sync")).data).toEqual({
        detail: { message: expect.any(String), restorePointAt: null },
      });
    });

    test("restorePointAt is the backup's last write, even after newer writes", async () => {
      const { device, cachedPatient, backupLastWriteAt } =
        await loseEditInRestore();
      await storePatient(await api.connectDevice());
      setLastWriteAt(device, cachedPatient.serverUpdatedAt);

      expect(
        (await device.client.get("/sync")).data.detail.restorePointAt,
      ).toBe(backupLastWriteAt);
    });
  });

  describe("PUT with cachedServerUpdatedAt", () => {
    test("replaces the restored row", async () => {
      const { device, cachedPatient } = await loseEditInRestore();

      const { data } = await device.putRow("patients", cachedPatient);

      expect(data.changes).toMatchObject({
        patients: [{ notes: "cached" }],
        conflicts: [],
      });
    });

    test("conflicts with an edit that was made after the restore", async () => {
      const { device, patient, cachedPatient } = await loseEditInRestore();
      await device.putRow("patients", { ...patient, notes: "after restore" });

      const { data } = await device.putRow("patients", {
        ...cachedPatient,
        updatedAt: OLDER,
      });

      expect(data.changes.patients).toMatchObject([{ notes: "after restore" }]);
      expect(data.changes.conflicts[0].discardedValues).toEqual({
        notes: "cached",
      });
    });

    test("puts back a lost conflict once", async () => {
      const { device, conflict } = await loseEditInRestore();
      const cachedConflict = {
        ...conflict,
        cachedServerUpdatedAt: conflict.serverUpdatedAt,
      };

      const firstResponse = await device.putRow("conflicts", cachedConflict);
      const secondResponse = await device.putRow("conflicts", cachedConflict);

      expect(firstResponse.data.changes.conflicts).toMatchObject([
        { id: conflict.id, discardedValues: { notes: "losing text" } },
      ]);
      expect(secondResponse.data).toEqual(firstResponse.data);
    });

    test("puts the tags back on an image that was uploaded again", async () => {
      const device = await api.connectDevice();
      const { image } = await storePatientTree(device);

      const { data } = await device.putRow("images", {
        ...image,
        view: "left",
        cachedServerUpdatedAt: OLDER,
      });

      expect(data.changes).toMatchObject({
        images: [{ view: "left" }],
        conflicts: [],
      });
    });
  });
}
