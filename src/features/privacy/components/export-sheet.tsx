import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { useSyncStatus } from "../../../core/sync/sync-hooks";
import { UnsentBadges } from "../../account/components/unsent-badges";
import { useDataExport } from "../hooks/use-data-export";
import { ExportContents } from "./export-contents";

interface ExportSheetProps {
  readonly onClose: () => void;
}

export function ExportSheet({ onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation(["privacy", "common"]);
  const { isOnline } = useSyncStatus();
  const { state, startExport, shareExport } = useDataExport(onClose);
  const { status } = state;
  const isRunning = status === "syncing" || status === "downloading";
  const statusText =
    isRunning || status === "incomplete" ? t(`export.${status}`) : undefined;
  const startLabel = t(
    status === "failed" ? "common:actions.retry" : "export.start",
  );
  useAnnouncement(statusText);

  return (
    <Sheet title={t("export.title")} onClose={onClose}>
      <Text color="textSecondary">{t("export.message")}</Text>
      {(status === "idle" || isRunning) && <ExportContents />}
      {status === "idle" && !isOnline && (
        <Banner tone="warning" icon={CloudOff} message={t("export.offline")} />
      )}
      {(status === "failed" || status === "shareFailed") && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t(`export.${status}`)}
        />
      )}
      {status === "incomplete" && (
        <>
          <Text variant="bodyStrong">{statusText}</Text>
          <UnsentBadges counts={state.omittedCounts} />
        </>
      )}
      {"file" in state ? (
        <Button
          label={t("export.share")}
          icon={Share}
          onPress={() => shareExport(state.file)}
        />
      ) : (
        <Button
          label={statusText ?? startLabel}
          icon={Download}
          disabled={!isOnline && !isRunning}
          onPress={startExport}
        />
      )}
    </Sheet>
  );
}
