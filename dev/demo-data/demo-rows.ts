import { format } from "date-fns/format";
import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";
import { v5 as createUuidV5 } from "uuid";

import type { Collection } from "../../src/core/api/generated/types.gen";

const DEMO_ID_NAMESPACE = "3f6d1c52-8a47-4b0e-9c35-7e21d0a9b864";

export interface DemoRow {
  readonly collection: Collection;
  readonly row: { readonly id: string };
}

/** The same `name` always gives the same id, so a second seed adds nothing. */
export function getDemoId(name: string): string {
  return createUuidV5(name, DEMO_ID_NAMESPACE);
}

export function formatPastDate(daysAgo: number): string {
  return format(subDays(new Date(), daysAgo), "yyyy-MM-dd");
}

/** Returns `minutes` past 10:00, local time. */
export function formatPastTimestamp(daysAgo: number, minutes = 0): string {
  const time = { hours: 10, minutes, seconds: 0, milliseconds: 0 };
  return set(subDays(new Date(), daysAgo), time).toISOString();
}
