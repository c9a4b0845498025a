import type { AxiosInstance } from "axios";

import type {
  BatchPut,
  BatchResponse,
} from "../../src/core/api/generated/types.gen";
import { EMPTY_VALUES } from "../../src/core/records/empty-values";
import { type DemoRow, formatPastDate } from "./demo-rows";

const MAX_BATCH_WRITE_COUNT = 200;

/** 409 and 410 mean that the record was edited or deleted after an earlier seed. */
export function isExpectedStatus(status: number): boolean {
  return [200, 409, 410].includes(status);
}

function buildWrite({ collection, row }: DemoRow): BatchPut {
  const target = { method: "put", collection, id: row.id } as const;
  // The upload has already created an image's row, with a newer `updatedAt`.
  if (collection === "images") {
    const body = { ...row, baseValues: EMPTY_VALUES.images };
    return { ...target, idempotencyKey: row.id, body };
  }
  // Every seed sends the same old `updatedAt`, which replaces a seeded row but never an edited one.
  const idempotencyKey = `${formatPastDate(0)}/${row.id}`;
  return { ...target, idempotencyKey, body: row };
}

export async function putRows(
  client: AxiosInstance,
  rows: readonly DemoRow[],
): Promise<void> {
  const pendingWrites = rows.map(buildWrite);
  while (pendingWrites.length > 0) {
    const writes = pendingWrites.splice(0, MAX_BATCH_WRITE_COUNT);
    const { data } = await client.post<BatchResponse>("/sync", { writes });
    const refusal = data.results.find(
      ({ status }) => !isExpectedStatus(status),
    );
    if (refusal) {
      throw new Error(
        `demo row was refused with status ${refusal.status}: ${refusal.detail}`,
      );
    }
  }
}
