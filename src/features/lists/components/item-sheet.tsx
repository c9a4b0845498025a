import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { DiscardSheet } from "../../../components/discard-sheet";
import { FormTextField } from "../../../components/form-text-field";
import { Sheet } from "../../../components/sheet";
import { useZodForm } from "../../../components/use-zod-form";
import { useListItems } from "../../../core/records/record-hooks";
import type { ListItem, ListKind } from "../../../core/records/record-types";
import { createItemSchema, ITEM_NAME_MAX_LENGTH } from "../domain/item-names";
import { useListActions } from "../hooks/use-list-actions";
import { ItemControls } from "./item-controls";

interface ItemSheetProps {
  readonly kind: ListKind;
  /** The item as it was when the sheet opened. Without it, the sheet adds one. */
  readonly item?: ListItem;
  readonly onClose: () => void;
}

export function ItemSheet({ kind, item, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const items = useListItems();
  const { addItem, renameItem } = useListActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useZodForm(
    createItemSchema({ items, kind, renamedItem: item, t }),
    { name: item?.name ?? "" },
  );
  const { isDirty } = form.formState;

  const submitName = form.handleSubmit(({ name }) => {
    onClose();
    return item ? renameItem(item, name) : addItem(kind, name);
  });

  return (
    <>
      <Sheet
        title={item ? t(`kinds.${kind}.edit`) : t(`kinds.${kind}.add`)}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <FormTextField
          form={form}
          name="name"
          label={t("item.name")}
          characterLimit={ITEM_NAME_MAX_LENGTH}
          autoFocus
          autoComplete="off"
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={() => void submitName()}
        />
        <Button label={t("common:actions.save")} onPress={submitName} />
        {item && <ItemControls item={item} onDeleted={onClose} />}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
