import { useTranslation } from "react-i18next";

import type { Action } from "../../../components/text-button";
import { useFormatter } from "../../../i18n/use-formatter";
import { type CopyDestination, useCopyAction } from "./use-copy-action";

interface SameAsLastOptions<Item, CurrentItems> extends CopyDestination<
  Item,
  CurrentItems
> {
  /** The marks of an earlier session, and that session's date. */
  readonly source:
    { readonly date: string; readonly items: readonly Item[] } | undefined;
}

/** `useCopyAction` for the marks of an earlier session. */
export function useSameAsLast<
  Item,
  CurrentItems extends readonly Item[] | null,
>({
  source,
  ...destination
}: SameAsLastOptions<Item, CurrentItems>): Action | undefined {
  const { t } = useTranslation("sessions");
  const { formatDate } = useFormatter();
  const outcome = destination.currentItems?.length ? "replaced" : "copied";

  return useCopyAction({
    ...destination,
    label: t("sameAsLast.action"),
    message: source
      ? t(`sameAsLast.${outcome}`, { date: formatDate(source.date) })
      : "",
    sourceItems: source?.items,
  });
}
