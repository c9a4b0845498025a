import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../components/card";
import { BulletItem } from "../../account/components/bullet-item";

const EXPORT_CONTENTS = [
  { key: "spreadsheets", icon: FileSpreadsheet },
  { key: "records", icon: FileText },
  { key: "images", icon: Images },
] as const;

export function ExportContents(): ReactNode {
  const { t } = useTranslation("privacy");

  return (
    <Card>
      {EXPORT_CONTENTS.map(({ key, icon }) => (
        <BulletItem key={key} icon={icon} text={t(`export.contents.${key}`)} />
      ))}
    </Card>
  );
}
