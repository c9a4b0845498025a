import type { AxiosRequestConfig } from "axios";
import { z } from "zod";

import type {
  BatchDelete,
  BatchPut,
  BatchResponse,
  ChangeSet,
  SyncPage,
} from "./generated/types.gen";
import {
  zBatchResponse,
  zChangeSet,
  zImageUploadResponse,
  zSyncPage,
} from "./generated/zod.gen";
import { IMAGE_TIMEOUT_MS, type SendRequest } from "./http-client";

/** Compiled, a page validates five times faster. `lazy` keeps the compilation out of start-up. */
const zCompiledSyncPage = z.lazy(() => z.compile(zSyncPage));

export type WriteRequest = BatchPut | BatchDelete;

export interface SyncApi {
  pullChanges(since: string | null): Promise<SyncPage>;
  sendWrite(write: WriteRequest): Promise<ChangeSet>;
  sendBatch(writes: readonly WriteRequest[]): Promise<BatchResponse>;
  uploadImage(formData: FormData): Promise<void>;
}

interface SyncApiOptions {
  readonly sendRequest: SendRequest;
  readonly deviceId: string;
  getLastWriteAt(): string | null;
}

export function createSyncApi({
  sendRequest,
  deviceId,
  getLastWriteAt,
}: SyncApiOptions): SyncApi {
  // axios omits a header or query parameter whose value is null.
  function sendSyncRequest(config: AxiosRequestConfig): Promise<unknown> {
    return sendRequest({
      ...config,
      headers: {
        ...config.headers,
        "X-Device-Id": deviceId,
        "X-Last-Write-At": getLastWriteAt(),
      },
    });
  }

  return {
    pullChanges: async (since) =>
      zCompiledSyncPage.parse(
        await sendSyncRequest({ url: "/sync", params: { since } }),
      ),
    sendWrite: async (write) =>
      zChangeSet.parse(
        await sendSyncRequest({
          method: write.method,
          url: `/${write.collection}/${write.id}`,
          headers: { "Idempotency-Key": write.idempotencyKey },
          ...(write.method === "put"
            ? { data: write.body }
            : { params: { since: write.since } }),
        }),
      ),
    async sendBatch(writes) {
      const response = zBatchResponse.parse(
        await sendSyncRequest({
          method: "POST",
          url: "/sync",
          data: { writes },
        }),
      );
      if (response.results.length !== writes.length) {
        throw new Error(
          `results must have ${writes.length} items, got ${response.results.length}`,
        );
      }
      return response;
    },
    async uploadImage(formData) {
      zImageUploadResponse.parse(
        await sendSyncRequest({
          method: "POST",
          url: "/images",
          data: formData,
          timeout: IMAGE_TIMEOUT_MS,
        }),
      );
    },
  };
}
