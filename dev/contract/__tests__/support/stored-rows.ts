import type {
  Collection,
  Patient,
} from "../../../../src/core/api/generated/types.gen";
import {
  buildCycle,
  buildImage,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../../../fakes/row-factories";
import type { Device } from "./device";

/** Relative to the `updatedAt` of the row factories. */
export const OLDER = "2026-01-05T08:00:00.000Z";
export const NEWER = "2026-01-05T10:00:00.000Z";

export async function storeRow<Row extends { id: string }>(
  device: Device,
  collection: Collection,
  row: Row,
) {
  const response = await device.putRow(collection, row);
  expect(response.status).toBe(200);
  return row;
}

export function storePatient(device: Device, overrides: Partial<Patient> = {}) {
  return storeRow(device, "patients", buildPatient(overrides));
}

/** Stores a patient with one cycle, session, rebalancing record and session image. */
export async function storePatientTree(device: Device) {
  const patient = await storePatient(device);
  const patientId = patient.id;
  const cycle = await storeRow(device, "cycles", buildCycle({ patientId }));
  const session = await storeRow(
    device,
    "sessions",
    buildSession({ patientId, cycleId: cycle.id }),
  );
  const sessionId = session.id;
  const record = await storeRow(
    device,
    "rebalancing-records",
    buildRebalancingRecord({ patientId, sessionId }),
  );
  const image = buildImage({ patientId, sessionId });
  expect((await device.uploadImage(image)).status).toBe(200);
  return { patient, cycle, session, record, image };
}

/** Makes an edit of `notes` lose a merge, and returns the resulting conflict. */
export async function storeConflict(
  device: Device,
  collection: "patients" | "sessions",
  row: { id: string },
) {
  const response = await device.putRow(collection, {
    ...row,
    notes: "losing text",
    updatedAt: OLDER,
    baseValues: { notes: "unknown base" },
  });
  return response.data.changes.conflicts[0];
}
