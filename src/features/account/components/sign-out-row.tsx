import LogOut from "lucide-react-native/icons/log-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/list-row";
import { useRecordActions } from "../../../core/records/record-hooks";
import { SignOutSheet } from "./sign-out-sheet";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation("account");
  const { flushPendingSaves } = useRecordActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openSheet(): Promise<void> {
    // Debounced text must be in the queue before the sheet counts unsent edits.
    await flushPendingSaves();
    setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t("signOut.action")}
        hasChevron={false}
        onPress={openSheet}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
