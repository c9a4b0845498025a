import type {
  AuthResponse,
  Changes,
  ChangeSet,
  Collection,
  Deletion,
  Image,
  LoginRequest,
} from "../../src/core/api/generated/types.gen";
import { zCollection } from "../../src/core/api/generated/zod.gen";
import { issueToken } from "./accounts";
import { encodeGreyJpeg } from "./jpeg";
import { buildChangeSet } from "./records/change-sets";
import { COLLECTIONS, getPatientId } from "./records/collections";
import { deleteRecord } from "./records/delete-record";
import {
  assertValidParent,
  createWriteContext,
  logWrite,
  storeRow,
  type WriteContext,
} from "./records/record-table";
import type { Account, Row, ServerState } from "./server-state";

const SEEDING_DEVICE_ID = "seeding-device";

export type SeedRows = {
  readonly [Key in keyof Changes]?: Readonly<Changes[Key]>;
};

/** Direct access to one account. Its writes count as another device's, and reach live sockets. */
export interface FakeAccount extends AuthResponse, LoginRequest {
  /** Inserts or replaces rows, parents first. A new image gets a generated JPEG, and a profile the user's id. */
  seedRows(rows: SeedRows): void;
  seedImage(image: Image, bytes: Buffer): void;
  /** Cascades and leaves tombstones, like an unconditional DELETE. */
  deleteRow(collection: Collection, id: string): void;
  getRows(): Changes;
  getDeletions(): Deletion[];
  getImageBytes(imageId: string): Buffer | null;
}

export function createFakeAccount(
  state: ServerState,
  initialAccount: Account,
): FakeAccount {
  const { user, password } = initialAccount;

  /** Looks the account up on each call, because a restore replaces the object. */
  function openContext(): WriteContext {
    const account = state.accounts.get(user.id);
    if (!account) throw new Error(`account ${user.id} does not exist`);
    return createWriteContext(state, account, SEEDING_DEVICE_ID);
  }

  function seedRow(collection: Collection, row: Row & { id: string }): void {
    const context = openContext();
    const key = {
      collection,
      id: collection === "profiles" ? user.id : row.id,
    };
    assertValidParent(context.account, key, row);
    storeRow(context, key, row, logWrite(context, getPatientId(key, row)));
  }

  function readChangeSet(): ChangeSet {
    const { account } = openContext();
    return buildChangeSet(account, account.records.values());
  }

  return {
    ...issueToken(state, initialAccount),
    email: user.email,
    password,
    seedRows(rows) {
      for (const collection of zCollection.options) {
        for (const row of rows[COLLECTIONS[collection].changeKey] ?? []) {
          seedRow(collection, row);
        }
      }
      const { imageFiles } = openContext().account;
      for (const image of rows.images ?? []) {
        if (imageFiles.has(image.id)) continue;
        imageFiles.set(image.id, encodeGreyJpeg(image, image.id));
      }
    },
    seedImage(image, bytes) {
      seedRow("images", image);
      openContext().account.imageFiles.set(image.id, bytes);
    },
    deleteRow: (collection, id) =>
      deleteRecord(openContext(), { collection, id, idempotencyKey: null }),
    getRows: () => readChangeSet().changes,
    getDeletions: () => readChangeSet().deletions,
    getImageBytes: (id) => openContext().account.imageFiles.get(id) ?? null,
  };
}
