import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import {
  useGetListItems,
  useRecordActions,
} from "../../../core/records/record-hooks";
import { createRecordId } from "../../../core/records/record-ids";
import type { ListItem, ListKind } from "../../../core/records/record-types";
import { buildUpdate } from "../../../core/records/record-writes";
import { findItemByName } from "../domain/item-names";
import { getNextOrder, planMove } from "../domain/item-order";
import {
  getActiveItems,
  getArchivedItems,
  getItemTarget,
} from "../domain/list-items";

/** A failed storage write keeps the change on screen, and the screen's banner offers the retry. */
interface ListActions {
  /** Restores the archived item named `name`, if there is one. */
  addItem(kind: ListKind, name: string): Promise<void>;
  renameItem(loadedItem: ListItem, name: string): Promise<void>;
  moveItem(item: ListItem, targetIndex: number): Promise<void>;
  /** Archives an item that a record uses. Offers Undo. */
  deleteItem(item: ListItem): Promise<void>;
  restoreItem(item: ListItem): Promise<void>;
}

export function useListActions(): ListActions {
  const { t } = useTranslation("lists");
  const actions = useRecordActions();
  const showToast = useShowToast();
  // Undo outlives the component that offered it, so rendered items could be stale.
  const getListItems = useGetListItems();

  async function restoreItem({ id, kind, name }: ListItem): Promise<void> {
    const activeItems = getActiveItems(getListItems(), kind);
    const duplicateItem = findItemByName(activeItems, name);
    if (duplicateItem && duplicateItem.id !== id) {
      showToast({
        message: t("toasts.notRestored", { name: duplicateItem.name }),
      });
      return;
    }
    await actions.updateRecord(getItemTarget(id), {
      archived: false,
      deleted: false,
    });
    showToast({ message: t("toasts.restored", { name }) });
  }

  return {
    async addItem(kind, name) {
      const items = getListItems();
      // A second submission of the same form finds the item that the first one added.
      if (findItemByName(getActiveItems(items, kind), name)) return;
      const archivedItem = findItemByName(getArchivedItems(items, kind), name);
      if (archivedItem) return restoreItem(archivedItem);

      await actions.createRecord("list-items", {
        id: createRecordId(),
        kind,
        name,
        order: getNextOrder(items, kind),
      });
      showToast({ message: t("toasts.added", { name }) });
    },
    async renameItem(loadedItem, name) {
      await actions.saveForm(getItemTarget(loadedItem.id), {
        loadedValues: loadedItem,
        values: { name },
      });
    },
    async moveItem(item, targetIndex) {
      const activeItems = getActiveItems(getListItems(), item.kind);
      await actions.saveRecords(
        planMove(activeItems, item, targetIndex).map(({ id, order }) =>
          buildUpdate(getItemTarget(id), { order }),
        ),
      );
    },
    async deleteItem(item) {
      const { id, kind, name } = item;
      // If the records cannot be read, archiving is the choice that loses nothing.
      const isInUse = await actions.isListItemInUse(id).catch(() => true);
      await actions.updateRecord(
        getItemTarget(id),
        isInUse ? { archived: true } : { deleted: true },
      );
      showToast({
        message: isInUse
          ? t(`kinds.${kind}.archived`, { name })
          : t("toasts.deleted", { name }),
        onUndo: () => restoreItem(item),
      });
    },
    restoreItem,
  };
}
