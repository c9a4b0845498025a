import { randomUUID } from "node:crypto";

import type {
  Collection,
  Image,
} from "../../../../src/core/api/generated/types.gen";
import { zSyncPage } from "../../../../src/core/api/generated/zod.gen";
import type { ApiTransport } from "../../../../src/core/services/network-services";
import { encodeGreyJpeg } from "../../../fake-server/jpeg";
import { createTestClient } from "../../../fake-server/test-client";
import { createFakeFileStorage } from "../../../fakes/fake-file-storage";

export const JPEG = encodeGreyJpeg({ width: 40, height: 30 });
const FILE_LOCATION = { root: "documents", path: "photo.jpg" } as const;

export type Device = ReturnType<typeof createDevice>;

/** `pullChanges` starts at `initialCursor`, which hides the rows of earlier tests. */
export function createDevice(
  transport: ApiTransport,
  token: string,
  initialCursor: string | null = null,
) {
  const client = createTestClient(transport, token);
  client.defaults.headers.common["X-Device-Id"] = randomUUID();
  const fileStorage = createFakeFileStorage(transport);

  return {
    client,
    token,

    putRow<Row extends { id: string }>(
      collection: Collection,
      row: Row,
      idempotencyKey?: string,
    ) {
      return client.put(`/${collection}/${row.id}`, row, {
        headers: { "Idempotency-Key": idempotencyKey },
      });
    },

    deleteRow(collection: Collection, id: string, since?: string | null) {
      return client.delete(`/${collection}/${id}`, { params: { since } });
    },

    async pullChanges(since = initialCursor) {
      const response = await client.get("/sync", { params: { since } });
      return zSyncPage.parse(response.data);
    },

    async uploadImage(image: Image, bytes = JPEG) {
      const form = new FormData();
      form.append("id", image.id);
      form.append("patientId", image.patientId);
      if (image.sessionId) form.append("sessionId", image.sessionId);
      form.append("takenAt", image.takenAt);
      fileStorage.writeFile(FILE_LOCATION, bytes);
      await fileStorage.appendFilePart(form, {
        fieldName: "file",
        location: FILE_LOCATION,
        mimeType: "image/jpeg",
      });
      return client.post("/images", form);
    },

    /** Resolves with the file's bytes, or with the status of a refusal. */
    async downloadFile(path: string) {
      const status = await fileStorage.downloadFile({
        url: transport.baseUrl + path,
        headers: { Authorization: `Bearer ${token}` },
        destination: FILE_LOCATION,
        timeoutMs: 30_000,
      });
      return status === 200 ? fileStorage.readFile(FILE_LOCATION) : status;
    },
  };
}
