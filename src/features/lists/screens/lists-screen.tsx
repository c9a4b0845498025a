import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/icon-button";
import { Screen } from "../../../components/screen";
import { SegmentedControl } from "../../../components/segmented-control";
import { useListItems } from "../../../core/records/record-hooks";
import type { ListItem } from "../../../core/records/record-types";
import type { StackScreenProps } from "../../../navigation/route-params";
import { EditableList } from "../components/editable-list";
import { EmptyList } from "../components/empty-list";
import { ItemSheet } from "../components/item-sheet";
import { getActiveItems, LIST_KINDS } from "../domain/list-items";

export function ListsScreen({
  route,
  navigation,
}: StackScreenProps<"Lists">): ReactNode {
  const { kind = "position" } = route.params;
  const { t } = useTranslation("lists");
  const activeItems = getActiveItems(useListItems(), kind);
  const [sheet, setSheet] = useState<{ item?: ListItem } | null>(null);

  return (
    <Screen
      title={t("title")}
      headerAction={
        <IconButton
          icon={Plus}
          label={t(`kinds.${kind}.add`)}
          onPress={() => setSheet({})}
        />
      }
      accessory={
        <SegmentedControl
          options={LIST_KINDS.map((value) => ({
            value,
            label: t(`kinds.${value}.title`),
          }))}
          value={kind}
          onChange={(value) => navigation.setParams({ kind: value })}
        />
      }
    >
      {activeItems.length === 0 ? (
        <EmptyList kind={kind} />
      ) : (
        <EditableList
          key={kind}
          kind={kind}
          items={activeItems}
          onItemPress={(item) => setSheet({ item })}
        />
      )}
      {sheet && (
        <ItemSheet
          kind={kind}
          item={sheet.item}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
