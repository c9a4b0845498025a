import Download from "lucide-react-native/icons/download";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/list-row";
import { ExportSheet } from "./export-sheet";

export function ExportRow(): ReactNode {
  const { t } = useTranslation("privacy");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Download}
        title={t("export.title")}
        subtitle={t("export.summary")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
