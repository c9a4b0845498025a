import { randomUUID } from "node:crypto";

import {
  buildListItem,
  buildMedicalHistory,
  buildPatient,
  buildScoliosis,
} from "../../../fakes/row-factories";
import { TIMESTAMP, type ContractApi } from "../support/contract-api";
import {
  NEWER,
  OLDER,
  storePatient,
  storePatientTree,
  storeRow,
} from "../support/stored-rows";

export function describeMerge(api: ContractApi) {
  /** Stores a patient with `storedFields`, sends `edit`, and returns the changes. */
  async function mergePatient(storedFields, edit) {
    const device = await api.connectDevice();
    const { id } = await storePatient(device, storedFields);
    const response = await device.putRow("patients", {
      ...buildPatient({ id }),
      ...edit,
    });
    return response.data.changes;
  }

  describe("PUT with baseValues", () => {
    test("a missing row is inserted whole", async () => {
      const device = await api.connectDevice();

      const { data } = await device.putRow("patients", {
        ...buildPatient({ notes: "text" }),
        baseValues: {},
      });

      expect(data.changes.patients).toMatchObject([{ notes: "text" }]);
    });

    test("an older edit of an unchanged field is applied, and no other field", async () => {
      const changes = await mergePatient(
        { phone: "1", updatedAt: NEWER },
        { notes: "edit", updatedAt: OLDER, baseValues: { notes: "" } },
      );

      expect(changes).toMatchObject({
        patients: [{ phone: "1", notes: "edit", updatedAt: NEWER }],
        conflicts: [],
      });
    });

    test("sections of history merge separately", async () => {
      const changes = await mergePatient(
        { history: buildMedicalHistory({ surgery: "Knee" }) },
        {
          history: buildMedicalHistory({ trauma: "Fall" }),
          baseValues: { "history.trauma": "" },
        },
      );

      expect(changes).toMatchObject({
        patients: [{ history: { surgery: "Knee", trauma: "Fall" } }],
        conflicts: [],
      });
    });

    test("the same new value on both sides is no conflict", async () => {
      const changes = await mergePatient(
        { notes: "same" },
        { notes: "same", baseValues: { notes: "" } },
      );

      expect(changes.conflicts).toEqual([]);
    });

    test("base values of dates and objects match by content", async () => {
      const baseValues = {
        birthDate: "1984-03-01",
        photoConsent: { withdrawnOn: null, givenOn: "2026-01-01" },
      };

      const changes = await mergePatient(baseValues, {
        baseValues,
        updatedAt: OLDER,
      });

      expect(changes).toMatchObject({
        patients: [{ birthDate: null, photoConsent: null }],
        conflicts: [],
      });
    });

    test.each([
      ["newer", NEWER, "incoming", "stored"],
      ["older", OLDER, "stored", "incoming"],
    ])(
      "a conflicting edit that is %s records the losing value",
      async (_title, updatedAt, keptText, discardedText) => {
        const {
          patients: [patient],
          conflicts,
        } = await mergePatient(
          { notes: "stored" },
          {
            notes: "incoming",
            phone: "1",
            updatedAt,
            baseValues: { notes: "", phone: "" },
          },
        );

        expect(patient).toMatchObject({ notes: keptText, phone: "1" });
        expect(conflicts).toEqual([
          {
            id: expect.any(String),
            ownerId: patient.ownerId,
            collection: "patients",
            recordId: patient.id,
            patientId: patient.id,
            discardedValues: { notes: discardedText },
            updatedAt: TIMESTAMP,
            serverUpdatedAt: patient.serverUpdatedAt,
          },
        ]);
      },
    );

    test("a conflict in history names the section", async () => {
      const changes = await mergePatient(
        { history: buildMedicalHistory({ surgery: "Knee" }) },
        {
          history: buildMedicalHistory({ surgery: "Hip" }),
          updatedAt: NEWER,
          baseValues: { "history.surgery": "" },
        },
      );

      expect(changes.conflicts[0].discardedValues).toEqual({
        "history.surgery": "Knee",
      });
    });

    test("an array, and scoliosis, are each one value", async () => {
      const device = await api.connectDevice();
      const { session } = await storePatientTree(device);
      const storedFields = {
        retractionCells: ["a"],
        scoliosis: buildScoliosis({ cobbDeg: 20 }),
      };
      const editedFields = {
        retractionCells: ["b"],
        scoliosis: buildScoliosis({ side: "left" }),
      };
      await storeRow(device, "sessions", { ...session, ...storedFields });

      const { data } = await device.putRow("sessions", {
        ...session,
        ...editedFields,
        updatedAt: NEWER,
        baseValues: { retractionCells: [], scoliosis: null },
      });

      expect(data.changes.sessions).toMatchObject([editedFields]);
      expect(data.changes.conflicts[0].discardedValues).toEqual(storedFields);
    });

    test("successive edits of postures and angle do not conflict with each other", async () => {
      const device = await api.connectDevice();
      const { record } = await storePatientTree(device);
      const baseValues = {
        incorrectPostureIds: [
          { postureId: randomUUID(), positionId: randomUUID() },
        ],
        angleDeg: 62.1,
      };
      await storeRow(device, "rebalancing-records", {
        ...record,
        ...baseValues,
      });

      const { data } = await device.putRow("rebalancing-records", {
        ...record,
        incorrectPostureIds: [],
        angleDeg: 70,
        baseValues,
      });

      expect(data.changes).toMatchObject({
        rebalancingRecords: [{ incorrectPostureIds: [], angleDeg: 70 }],
        conflicts: [],
      });
    });

    test("empty baseValues never undo a rename", async () => {
      const device = await api.connectDevice();
      const item = await storeRow(
        device,
        "list-items",
        buildListItem({ name: "Low back" }),
      );

      const { data } = await device.putRow("list-items", {
        ...item,
        name: "Lumbar",
        updatedAt: NEWER,
        baseValues: {},
      });

      expect(data.changes).toMatchObject({
        listItems: [{ name: "Low back" }],
        conflicts: [],
      });
    });
  });
}
