import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import {
  useListItems,
  useRecordActions,
} from "../../../core/records/record-hooks";
import type { ListItem } from "../../../core/records/record-types";
import {
  buildCreation,
  buildUpdate,
} from "../../../core/records/record-writes";
import type { SaveResult } from "../../../core/storage/persisted-store";
import {
  getActiveItems,
  getItemTarget,
  LIST_KINDS,
} from "../domain/list-items";
import { findMissingStandardItems } from "../domain/missing-standard-items";
import { getStandardItems } from "../domain/standard-lists";

export interface StandardLists {
  readonly missingItemCount: number;
  /** Leaves alone every list that already has an item. */
  readonly loadEmptyLists: () => Promise<SaveResult>;
  /** Completes all three lists, and offers Undo. */
  readonly loadAllLists: () => Promise<void>;
}

export function useStandardLists(): StandardLists {
  const { t } = useTranslation("lists");
  const items = useListItems();
  const actions = useRecordActions();
  const showToast = useShowToast();
  const missingItems = useMemo(
    () =>
      findMissingStandardItems(
        items,
        LIST_KINDS.flatMap((kind) => getStandardItems(kind, t)),
      ),
    [items, t],
  );

  function saveItems(rows: readonly ListItem[]): Promise<SaveResult> {
    return actions.saveRecords(
      rows.map((row) => buildCreation("list-items", row)),
    );
  }

  function undoLoad(): Promise<SaveResult> {
    return actions.saveRecords(
      missingItems.map(({ id }) => {
        const { archived = false, deleted = true } =
          items.find((item) => item.id === id) ?? {};
        return buildUpdate(getItemTarget(id), { archived, deleted });
      }),
    );
  }

  return {
    missingItemCount: missingItems.length,
    loadEmptyLists: () =>
      saveItems(
        missingItems.filter(
          ({ kind }) => getActiveItems(items, kind).length === 0,
        ),
      ),
    async loadAllLists() {
      await saveItems(missingItems);
      showToast({
        message: t("standard.loaded", { count: missingItems.length }),
        onUndo: undoLoad,
      });
    },
  };
}
