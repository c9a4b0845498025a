import { randomUUID } from "node:crypto";

import {
  buildListItem,
  buildMedicalHistory,
  buildPatient,
  buildProfile,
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

export function describePut(api: ContractApi) {
  describe("PUT without baseValues", () => {
    test("every collection returns its fields as they were sent", async () => {
      const device = await api.connectDevice();
      const tree = await storePatientTree(device);
      const storeAndExpect = async (collection, row) => [
        {
          ...(await storeRow(device, collection, row)),
          ownerId: device.user.id,
          serverUpdatedAt: TIMESTAMP,
        },
      ];

      const expectedChanges = {
        patients: await storeAndExpect("patients", {
          ...tree.patient,
          lastName: "D’Ávila",
          birthDate: "1984-03-01",
          sex: "F",
          notes: " pain <left side> & hip 🦵\n",
          history: buildMedicalHistory({ surgery: "Knee" }),
          photoConsent: { givenOn: "2026-01-01", withdrawnOn: null },
        }),
        cycles: await storeAndExpect("cycles", {
          ...tree.cycle,
          bodyAreaIds: [randomUUID(), randomUUID()],
        }),
        sessions: await storeAndExpect("sessions", {
          ...tree.session,
          scoliosis: buildScoliosis({ cobbDeg: 24.3 }),
          retractionCells: ["b", "a"],
        }),
        rebalancingRecords: await storeAndExpect("rebalancing-records", {
          ...tree.record,
          incorrectPostureIds: [],
          nrs: 0,
          angleDeg: 62.1,
        }),
        listItems: await storeAndExpect(
          "list-items",
          buildListItem({ deleted: true }),
        ),
        profiles: await storeAndExpect(
          "profiles",
          buildProfile({ id: device.user.id, name: "Elena" }),
        ),
      };

      expect((await device.pullChanges()).changes).toMatchObject(
        expectedChanges,
      );
    });

    test("the response holds the stored row, with defaults for omitted fields", async () => {
      const device = await api.connectDevice();
      const patient = buildPatient();
      const { id, firstName, lastName, history } = patient;

      const { data } = await device.putRow("patients", {
        id,
        firstName,
        lastName,
        history,
        updatedAt: "2026-01-05T10:00:00+01:00",
      });

      expect(data).toEqual({
        changes: {
          patients: [
            {
              ...patient,
              updatedAt: "2026-01-05T09:00:00.000Z",
              ownerId: device.user.id,
              serverUpdatedAt: data.lastWriteAt,
            },
          ],
          cycles: [],
          sessions: [],
          rebalancingRecords: [],
          images: [],
          listItems: [],
          profiles: [],
          conflicts: [],
        },
        deletions: [],
        lastWriteAt: TIMESTAMP,
      });
    });

    test("omitted members of scoliosis get their defaults", async () => {
      const device = await api.connectDevice();
      const { session } = await storePatientTree(device);

      const { data } = await device.putRow("sessions", {
        ...session,
        scoliosis: { side: "left" },
      });

      expect(data.changes.sessions[0].scoliosis).toEqual(
        buildScoliosis({ side: "left" }),
      );
    });

    test.each([
      ["a newer", NEWER],
      ["an equal", OLDER],
    ])("%s updatedAt replaces the row", async (_title, updatedAt) => {
      const device = await api.connectDevice();
      const patient = await storePatient(device, {
        phone: "1",
        updatedAt: OLDER,
      });

      const { data } = await device.putRow("patients", {
        ...patient,
        phone: "",
        notes: "new",
        updatedAt,
      });

      expect(data.changes.patients).toMatchObject([
        { phone: "", notes: "new", updatedAt },
      ]);
    });

    test("an older updatedAt gets 409 with the stored row", async () => {
      const device = await api.connectDevice();
      const patient = await storePatient(device, { notes: "stored" });

      const response = await device.putRow("patients", {
        ...patient,
        notes: "stale",
        updatedAt: OLDER,
      });

      expect(response.status).toBe(409);
      expect(response.data.detail).toMatchObject({
        message: expect.any(String),
        changeSet: { changes: { patients: [{ notes: "stored" }] } },
      });
    });

    test("an updatedAt in the future is capped at the server's time", async () => {
      const device = await api.connectDevice();

      const { data } = await device.putRow(
        "patients",
        buildPatient({ updatedAt: "2999-01-01T00:00:00.000Z" }),
      );

      expect(
        Date.parse(data.changes.patients[0].updatedAt),
      ).toBeLessThanOrEqual(Date.parse(data.lastWriteAt));
    });

    test("two list items may have the same name", async () => {
      const device = await api.connectDevice();

      await storeRow(device, "list-items", buildListItem({ name: "Knee" }));
      await storeRow(device, "list-items", buildListItem({ name: "Knee" }));

      expect((await device.pullChanges()).changes.listItems).toHaveLength(2);
    });
  });
}
