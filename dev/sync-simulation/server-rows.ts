import type { SyncPage } from "../../src/core/api/generated/types.gen";
import { zSyncPage } from "../../src/core/api/generated/zod.gen";
import {
  groupChangesByScope,
  type CachedRow,
} from "../../src/core/records/cached-rows";
import { createTestClient } from "../fake-server/test-client";
import type { SimulatedAccount } from "./simulated-accounts";

/** Pulls every row and tombstone of the account, as a new device would. */
export async function fetchServerRows({
  transport,
  token,
}: SimulatedAccount): Promise<CachedRow[]> {
  const client = createTestClient(transport, token);
  const rows: CachedRow[] = [];
  let page: SyncPage | undefined;
  do {
    page = zSyncPage.parse(
      (await client.get("/sync", { params: { since: page?.cursor } })).data,
    );
    rows.push(...[...groupChangesByScope(page).values()].flat());
  } while (page.hasMore);
  return rows;
}

export async function hasImageFile(
  { transport, token }: SimulatedAccount,
  imageId: string,
): Promise<boolean> {
  const client = createTestClient(transport, token);
  const response = await client.get(`/images/${imageId}`, {
    responseType: "arraybuffer",
  });
  return response.status === 200;
}
