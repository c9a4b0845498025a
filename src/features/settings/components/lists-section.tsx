import { useNavigation } from "@react-navigation/native";
import Bone from "lucide-react-native/icons/bone";
import ListChecks from "lucide-react-native/icons/list-checks";
import PersonStanding from "lucide-react-native/icons/person-standing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/list-card";
import { ListRow } from "../../../components/list-row";
import { SectionHeader } from "../../../components/section-header";
import { useListItems } from "../../../core/records/record-hooks";
import { useFormatter } from "../../../i18n/use-formatter";
import { LoadStandardListsRow } from "../../lists/components/load-standard-lists-row";
import { getActiveItems, LIST_KINDS } from "../../lists/domain/list-items";
import { useStandardLists } from "../../lists/hooks/use-standard-lists";

const LIST_ICONS = {
  position: PersonStanding,
  posture: ListChecks,
  bodyArea: Bone,
} as const;

export function ListsSection(): ReactNode {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const { formatDecimal } = useFormatter();
  const items = useListItems();
  const standardLists = useStandardLists();

  return (
    <>
      <SectionHeader title={t("title")} />
      <ListCard>
        {LIST_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={LIST_ICONS[kind]}
            title={t(`kinds.${kind}.title`)}
            trailing={formatDecimal(getActiveItems(items, kind).length)}
            onPress={() => navigation.navigate("Lists", { kind })}
          />
        ))}
        {standardLists.missingItemCount > 0 && (
          <LoadStandardListsRow standardLists={standardLists} />
        )}
      </ListCard>
    </>
  );
}
