import type { i18n, TFunction } from "i18next";

import type { ImageReference } from "../../../core/images/image-locations";
import type { ListItem } from "../../../core/records/record-types";
import type { Formatter } from "../../../i18n/formatter";

/** A field keeps the label that it has on its own screen. */
export const DESCRIPTION_NAMESPACES = [
  "review",
  "account",
  "common",
  "cycles",
  "gpr",
  "images",
  "lists",
  "patients",
  "rebalancing",
  "retractions",
  "sessions",
] as const;

export interface DescriptionContext {
  readonly t: TFunction<typeof DESCRIPTION_NAMESPACES>;
  readonly i18n: Pick<i18n, "getFixedT">;
  readonly formatter: Formatter;
  readonly listItems: readonly ListItem[];
  readonly recordId: string;
  /** The date of the session that the record is or belongs to. */
  readonly sessionDate?: string;
}

/** Text, or the photo that the value refers to. */
export type ValueDescription = string | ImageReference;
