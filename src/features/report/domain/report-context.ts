import type { i18n } from "i18next";

import type { ListItem } from "../../../core/records/record-types";
import type { Formatter } from "../../../i18n/formatter";

/** What the sections of a report share. */
export interface ReportContext {
  /** Sections use the labels of the screens that recorded their data. */
  readonly i18n: i18n;
  readonly formatter: Formatter;
  /** Archived and deleted items included. */
  readonly listItems: readonly ListItem[];
  /** `YYYY-MM-DD` */
  readonly today: string;
  /** A `data:` URI for each included image, by id. iOS does not print `file://` images. */
  readonly imageUris: ReadonlyMap<string, string>;
}
