import { randomUUID } from "node:crypto";

import type { Collection } from "../../../../src/core/api/generated/types.gen";
import { zBatchResponse } from "../../../../src/core/api/generated/zod.gen";
import type { Device } from "./device";

export function buildPut<Row extends { id: string }>(
  collection: Collection,
  body: Row,
) {
  return {
    method: "put",
    collection,
    id: body.id,
    idempotencyKey: randomUUID(),
    body,
  };
}

export function buildDelete(
  collection: Collection,
  id: string,
  since?: string | null,
) {
  return {
    method: "delete",
    collection,
    id,
    idempotencyKey: randomUUID(),
    since,
  };
}

export async function pushWrites(device: Device, writes: object[]) {
  const response = await device.client.post("/sync", { writes });
  const batch = zBatchResponse.parse(response.data);
  return { ...batch, statuses: batch.results.map(({ status }) => status) };
}
