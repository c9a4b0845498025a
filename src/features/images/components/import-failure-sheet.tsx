import CloudOff from "lucide-react-native/icons/cloud-off";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Sheet } from "../../../components/sheet";
import { describeImport, type ImportCounts } from "../domain/import-counts";

interface ImportFailureSheetProps {
  readonly counts: ImportCounts;
  readonly onClose: () => void;
}

export function ImportFailureSheet({
  counts,
  onClose,
}: ImportFailureSheetProps): ReactNode {
  const { t } = useTranslation("images");
  const { failedCount, unavailableCount } = counts;

  return (
    <Sheet title={describeImport(counts, t)} onClose={onClose}>
      {failedCount > 0 && (
        <Banner
          tone="warning"
          icon={ImageOff}
          message={t("import.failed", { count: failedCount })}
        />
      )}
      {unavailableCount > 0 && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={t("import.unavailable", { count: unavailableCount })}
        />
      )}
      <Button label={t("import.dismiss")} onPress={onClose} />
    </Sheet>
  );
}
