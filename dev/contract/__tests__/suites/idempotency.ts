import { randomUUID } from "node:crypto";

import { buildPatient } from "../../../fakes/row-factories";
import type { ContractApi } from "../support/contract-api";
import { OLDER, storePatient } from "../support/stored-rows";

export function describeIdempotency(api: ContractApi) {
  describe("idempotency keys", () => {
    test("a known key changes nothing and returns the current row", async () => {
      const device = await api.connectDevice();
      const patient = await storePatient(device);
      const edit = { ...patient, notes: "first", baseValues: { notes: "" } };
      const key = randomUUID();
      await device.putRow("patients", edit, key);
      const laterResponse = await device.putRow("patients", {
        ...patient,
        notes: "second",
      });

      expect((await device.putRow("patients", edit, key)).data).toEqual(
        laterResponse.data,
      );
    });

    test("a known key returns the tombstone of a row that was deleted since", async () => {
      const device = await api.connectDevice();
      const patient = buildPatient();
      const key = randomUUID();
      await device.putRow("patients", patient, key);
      await device.deleteRow("patients", patient.id);

      const response = await device.putRow("patients", patient, key);

      expect(response.status).toBe(200);
      expect(response.data.deletions).toMatchObject([{ id: patient.id }]);
    });

    test("a refused write does not use up its key", async () => {
      const device = await api.connectDevice();
      const patient = await storePatient(device);
      const key = randomUUID();
      await device.putRow("patients", { ...patient, updatedAt: OLDER }, key);

      expect(
        (await device.putRow("patients", { ...patient, updatedAt: OLDER }, key))
          .status,
      ).toBe(409);
    });
  });
}
