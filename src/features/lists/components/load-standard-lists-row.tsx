import ListPlus from "lucide-react-native/icons/list-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/list-row";
import type { StandardLists } from "../hooks/use-standard-lists";

interface LoadStandardListsRowProps {
  readonly standardLists: StandardLists;
}

/** A row for a `ListCard`. */
export function LoadStandardListsRow({
  standardLists: { missingItemCount, loadAllLists },
}: LoadStandardListsRowProps): ReactNode {
  const { t } = useTranslation("lists");

  return (
    <ListRow
      icon={ListPlus}
      title={t("standard.load")}
      subtitle={t("standard.missing", { count: missingItemCount })}
      hasChevron={false}
      onPress={loadAllLists}
    />
  );
}
