import { randomUUID } from "node:crypto";

import { buildCycle, buildPatient } from "../../../fakes/row-factories";
import { buildDelete, buildPut, pushWrites } from "../support/batch-writes";
import type { ContractApi } from "../support/contract-api";
import { OLDER, storePatient } from "../support/stored-rows";

export function describeBatch(api: ContractApi) {
  describe("POST /sync", () => {
    test("applies writes in order and returns the final state of each row", async () => {
      const device = await api.connectDevice();
      const patient = buildPatient();
      const cycle = buildCycle({ patientId: patient.id });

      const { results, changeSet } = await pushWrites(device, [
        buildPut("patients", patient),
        buildPut("cycles", cycle),
        buildPut("patients", {
          ...patient,
          notes: "a",
          baseValues: { notes: "" },
        }),
        buildPut("patients", {
          ...patient,
          notes: "ab",
          baseValues: { notes: "a" },
        }),
        buildDelete("cycles", cycle.id),
      ]);

      expect(results).toEqual(Array(5).fill({ status: 200, detail: null }));
      expect(changeSet).toMatchObject({
        changes: { patients: [{ notes: "ab" }], cycles: [], conflicts: [] },
        deletions: [{ id: cycle.id }],
      });
    });

    test("a refused write does not stop the others", async () => {
      const device = await api.connectDevice();
      const storedPatient = await storePatient(await api.connectDevice());
      const deletedPatient = buildPatient();

      const { statuses } = await pushWrites(device, [
        buildPut("patients", { ...storedPatient, updatedAt: OLDER }),
        buildDelete("patients", storedPatient.id, OLDER),
        buildDelete("patients", deletedPatient.id),
        buildPut("patients", deletedPatient),
        buildPut("patients", buildPatient({ notes: "\0" })),
        buildDelete("list-items", randomUUID()),
        buildPut("patients", buildPatient()),
      ]);

      expect(statuses).toEqual([409, 409, 200, 410, 422, 422, 200]);
    });

    test("the result of an invalid write names the field", async () => {
      const device = await api.connectDevice();

      const { results } = await pushWrites(device, [
        buildPut("patients", buildPatient({ lastName: "" })),
      ]);

      expect(results).toEqual([
        { status: 422, detail: expect.stringMatching(/^lastName: /) },
      ]);
    });

    test("the change set holds the stored row of a stale write", async () => {
      const device = await api.connectDevice();
      const patient = await storePatient(device, { notes: "stored" });

      const { changeSet } = await pushWrites(device, [
        buildPut("patients", { ...patient, notes: "stale", updatedAt: OLDER }),
      ]);

      expect(changeSet.changes.patients).toMatchObject([{ notes: "stored" }]);
    });

    test("a conflict from an earlier write of the batch refuses its delete", async () => {
      const device = await api.connectDevice();
      const patient = await storePatient(device, { notes: "stored" });
      const { cursor } = await device.pullChanges();

      const { statuses } = await pushWrites(device, [
        buildPut("patients", {
          ...patient,
          notes: "edit",
          baseValues: { notes: "" },
        }),
        buildDelete("patients", patient.id, cursor),
      ]);

      expect(statuses).toEqual([200, 409]);
    });

    test("a repeated batch changes nothing", async () => {
      const device = await api.connectDevice();
      const patient = buildPatient();
      const writes = [
        buildPut("patients", patient),
        buildPut("patients", {
          ...patient,
          notes: "a",
          baseValues: { notes: "" },
        }),
      ];
      const firstBatch = await pushWrites(device, writes);

      expect(await pushWrites(device, writes)).toEqual(firstBatch);
    });

    test.each([0, 201])("a batch of %i writes gets 422", async (length) => {
      const { client } = await api.connectDevice();
      const writes = Array.from({ length }, () =>
        buildDelete("cycles", randomUUID()),
      );

      expect((await client.post("/sync", { writes })).status).toBe(422);
    });
  });
}
