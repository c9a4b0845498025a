import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { useListItems } from "../../../core/records/record-hooks";
import type { ListKind } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { getArchivedItems } from "../domain/list-items";
import { useStandardLists } from "../hooks/use-standard-lists";
import { LoadStandardListsRow } from "./load-standard-lists-row";

interface ListFooterProps {
  readonly kind: ListKind;
  readonly offersStandardLists?: boolean;
}

/** Leads to the archived items and the missing standard items, where there are any. */
export function ListFooter({
  kind,
  offersStandardLists = false,
}: ListFooterProps): ReactNode {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const { formatDecimal } = useFormatter();
  const archivedCount = getArchivedItems(useListItems(), kind).length;
  const standardLists = useStandardLists();

  return (
    <ListCard>
      {archivedCount > 0 && (
        <ListRow
          icon={Archive}
          title={t("archive.title")}
          trailing={formatDecimal(archivedCount)}
          onPress={() => navigation.navigate("ArchivedListItems", { kind })}
        />
      )}
      {offersStandardLists && standardLists.missingItemCount > 0 && (
        <LoadStandardListsRow standardLists={standardLists} />
      )}
    </ListCard>
  );
}
