import { randomUUID } from "node:crypto";

import {
  buildCycle,
  buildListItem,
  buildPatient,
  buildProfile,
  buildRebalancingRecord,
  buildScoliosis,
  buildSession,
} from "../../../fakes/row-factories";
import type { ContractApi } from "../support/contract-api";
import { storePatient, storePatientTree } from "../support/stored-rows";

const ROW_FACTORIES = {
  patients: buildPatient,
  sessions: buildSession,
  "rebalancing-records": buildRebalancingRecord,
  "list-items": buildListItem,
};

const INVALID_VALUES = [
  ["a blank name", "patients", "firstName", "  "],
  ["a name of 61 characters", "list-items", "name", "a".repeat(61)],
  ["a text of 20,001 characters", "patients", "notes", "a".repeat(20_001)],
  ["a NUL", "patients", "notes", "a\0b"],
  ["a lone surrogate", "patients", "notes", "a\ud83db"],
  ["31 February", "patients", "birthDate", "1990-02-31"],
  [
    "a timestamp without a zone",
    "patients",
    "updatedAt",
    "2026-01-05T09:00:00",
  ],
  ["a pain score of 11", "rebalancing-records", "nrs", 11],
  ["a fractional pain score", "rebalancing-records", "nrs", 2.5],
  ["an angle of 181", "rebalancing-records", "angleDeg", 181],
  ["an angle with two decimals", "rebalancing-records", "angleDeg", 62.55],
  [
    "a Cobb angle of 91",
    "sessions",
    "scoliosis",
    buildScoliosis({ cobbDeg: 91 }),
  ],
] as const;

function expectFieldError(response, field: string) {
  expect(response.status).toBe(422);
  expect(response.data.detail[0]).toEqual({
    loc: expect.arrayContaining([field]),
    msg: expect.any(String),
    type: expect.any(String),
  });
}

export function describeValidation(api: ContractApi) {
  describe("a 422 names the field for", () => {
    test.each(INVALID_VALUES)(
      "%s",
      async (_title, collection, field, value) => {
        const device = await api.connectDevice();
        const row = ROW_FACTORIES[collection]({ [field]: value });

        expectFieldError(await device.putRow(collection, row), field);
      },
    );

    test("an id that is not a UUID", async () => {
      const device = await api.connectDevice();

      expectFieldError(await device.deleteRow("patients", "1"), "id");
    });

    test("a body id that differs from the path's", async () => {
      const { client } = await api.connectDevice();

      expectFieldError(
        await client.put(`/patients/${randomUUID()}`, buildPatient()),
        "id",
      );
    });

    test("a profile id that is not the user's", async () => {
      const device = await api.connectDevice();

      expectFieldError(await device.putRow("profiles", buildProfile()), "id");
    });

    test.each(["nickname", "history", "updatedAt"])(
      "the baseValues key %s",
      async (path) => {
        const device = await api.connectDevice();
        const patient = await storePatient(device);

        expectFieldError(
          await device.putRow("patients", {
            ...patient,
            baseValues: { [path]: "" },
          }),
          "baseValues",
        );
      },
    );

    test("an unknown parent", async () => {
      const device = await api.connectDevice();

      expectFieldError(
        await device.putRow("cycles", buildCycle()),
        "patientId",
      );
    });

    test("a patientId that differs from the parent's", async () => {
      const device = await api.connectDevice();
      const { cycle } = await storePatientTree(device);
      const { id: patientId } = await storePatient(device);

      expectFieldError(
        await device.putRow(
          "sessions",
          buildSession({ patientId, cycleId: cycle.id }),
        ),
        "patientId",
      );
    });

    test("a change of parent", async () => {
      const device = await api.connectDevice();
      const { cycle } = await storePatientTree(device);
      const { id: patientId } = await storePatient(device);

      expectFieldError(
        await device.putRow("cycles", { ...cycle, patientId }),
        "patientId",
      );
    });

    test("a malformed cursor", async () => {
      const { client } = await api.connectDevice();

      expectFieldError(await client.get("/sync?since=yesterday"), "since");
    });
  });

  describe("size limits", () => {
    test("values at their limits are accepted", async () => {
      const device = await api.connectDevice();
      const patient = buildPatient({
        lastName: "é".repeat(60),
        notes: "é".repeat(20_000),
      });

      expect((await device.putRow("patients", patient)).status).toBe(200);
    });

    test("a JSON body over 2 MB gets 413", async () => {
      const device = await api.connectDevice();
      const patient = buildPatient({ notes: "a".repeat(2 * 1024 * 1024) });

      expect((await device.putRow("patients", patient)).status).toBe(413);
    });
  });
}
