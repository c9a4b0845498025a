import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/card";
import { ListRow } from "../../../components/list-row";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { BulletItem } from "../../account/components/bullet-item";
import { ExportControls } from "./export-controls";

const EXPORT_CONTENTS = [
  { key: "spreadsheets", icon: FileSpreadsheet },
  { key: "records", icon: FileText },
  { key: "images", icon: Images },
] as const;

export function ExportRow(): ReactNode {
  const { t } = useTranslation("privacy");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Download}
        title={t("export.title")}
        subtitle={t("export.summary")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("export.title")} onClose={closeSheet}>
          <Text color="textSecondary">{t("export.message")}</Text>
          <Card>
            {EXPORT_CONTENTS.map(({ key, icon }) => (
              <BulletItem
                key={key}
                icon={icon}
                text={t(`export.contents.${key}`)}
              />
            ))}
          </Card>
          <ExportControls onShared={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
