import type { SyncPage } from "../../src/core/api/generated";
import type { Account } from "./accounts";
import { createApiClient } from "./api-client";

interface ImageClient {
  readonly fetchIds: () => Promise<string[]>;
  readonly fetchJpeg: (id: string) => Promise<Buffer>;
  readonly deleteImage: (id: string) => Promise<unknown>;
}

/** Reaches the account's images on the server, as another device would. */
export function createImageClient(account: Account): ImageClient {
  const client = createApiClient(account);

  return {
    async fetchIds() {
      const { data } = await client.get<SyncPage>("/sync");
      return data.changes.images.map(({ id }) => id);
    },
    async fetchJpeg(id) {
      const { data } = await client.get<Buffer>(`/images/${id}`, {
        responseType: "arraybuffer",
      });
      return data;
    },
    deleteImage: (id) => client.delete(`/images/${id}`),
  };
}
