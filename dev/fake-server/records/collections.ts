import type { ZodType } from "zod";

import type {
  Changes,
  Collection,
  ProfileWrite,
} from "../../../src/core/api/generated/types.gen";
import * as schemas from "../../../src/core/api/generated/zod.gen";
import type { Fields, RecordKey } from "../server-state";

type WriteBody = Fields &
  Pick<
    ProfileWrite,
    "id" | "updatedAt" | "baseValues" | "cachedServerUpdatedAt"
  >;

interface CollectionDefinition {
  readonly changeKey: keyof Changes;
  readonly writeSchema: ZodType<WriteBody> & { readonly shape: object };
  readonly deletion: "conditional" | "unconditional" | "unsupported";
}

/** Parents come before their children. */
export const COLLECTIONS: Record<Collection, CollectionDefinition> = {
  patients: {
    changeKey: "patients",
    writeSchema: schemas.zPatientWrite,
    deletion: "conditional",
  },
  cycles: {
    changeKey: "cycles",
    writeSchema: schemas.zCycleWrite,
    deletion: "conditional",
  },
  sessions: {
    changeKey: "sessions",
    writeSchema: schemas.zSessionWrite,
    deletion: "conditional",
  },
  "rebalancing-records": {
    changeKey: "rebalancingRecords",
    writeSchema: schemas.zRebalancingRecordWrite,
    deletion: "unsupported",
  },
  images: {
    changeKey: "images",
    writeSchema: schemas.zImageWrite,
    deletion: "conditional",
  },
  "list-items": {
    changeKey: "listItems",
    writeSchema: schemas.zListItemWrite,
    deletion: "unsupported",
  },
  profiles: {
    changeKey: "profiles",
    writeSchema: schemas.zProfileWrite,
    deletion: "unsupported",
  },
  conflicts: {
    changeKey: "conflicts",
    writeSchema: schemas.zConflictWrite,
    deletion: "unconditional",
  },
};

/** From the nearest ancestor to the farthest. */
export const PARENT_FIELDS = [
  { field: "sessionId", collection: "sessions" },
  { field: "cycleId", collection: "cycles" },
  { field: "patientId", collection: "patients" },
] as const;

interface ParentReference extends RecordKey {
  readonly field: string;
}

export function getParentReference(
  collection: Collection,
  row: Fields,
): ParentReference | null {
  if (collection === "conflicts") {
    return {
      field: "recordId",
      collection: schemas.zCollection.parse(row.collection),
      id: String(row.recordId),
    };
  }
  const parent = PARENT_FIELDS.find(({ field }) => row[field]);
  return parent ? { ...parent, id: String(row[parent.field]) } : null;
}

export function getPatientId(key: RecordKey, row: Fields): string | null {
  if (key.collection === "patients") return key.id;
  return typeof row.patientId === "string" ? row.patientId : null;
}
