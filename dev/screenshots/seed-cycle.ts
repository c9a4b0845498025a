import type { RebalancingRecord } from "../../src/core/api/generated";
import { type DemoRow, formatPastDate } from "../demo-data/demo-rows";
import { putRows } from "../demo-data/put-rows";
import {
  buildCycle,
  buildListItem,
  buildPatient,
  buildRebalancingRecord,
  buildSession,
} from "../fakes/row-factories";
import type { Account } from "../playwright/accounts";
import { createApiClient } from "../playwright/api-client";

export type SessionMeasurements = readonly Partial<RebalancingRecord>[];

/** Adds Giulia Marchetti with one cycle of weekly `sessions` that ends today. */
export async function seedCycle(
  account: Account,
  sessions: readonly SessionMeasurements[],
): Promise<void> {
  function getDate(index: number): string {
    return formatPastDate(7 * (sessions.length - 1 - index));
  }
  const patient = buildPatient();
  const patientId = patient.id;
  const bodyArea = buildListItem();
  const cycle = buildCycle({
    patientId,
    bodyAreaIds: [bodyArea.id],
    startDate: getDate(0),
  });
  const sessionRows = sessions.flatMap((measurements, index): DemoRow[] => {
    const session = buildSession({
      patientId,
      cycleId: cycle.id,
      date: getDate(index),
    });
    return [
      { collection: "sessions", row: session },
      ...measurements.map((values): DemoRow => ({
        collection: "rebalancing-records",
        row: buildRebalancingRecord({
          ...values,
          patientId,
          sessionId: session.id,
        }),
      })),
    ];
  });
  await putRows(createApiClient(account), [
    { collection: "list-items", row: bodyArea },
    { collection: "patients", row: patient },
    { collection: "cycles", row: cycle },
    ...sessionRows,
  ]);
}
