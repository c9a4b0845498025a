import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/empty-state";
import { Screen } from "../../../components/screen";
import { Text } from "../../../components/text";
import { usePatientIndex } from "../../../core/records/record-hooks";
import { useFirstSyncProgress } from "../../../core/sync/sync-hooks";
import { useFormatter } from "../../../i18n/use-formatter";
import { useToday } from "../../../i18n/use-today";
import type { TabScreenProps } from "../../../navigation/route-params";
import { BAR_MAX_FONT_SCALE } from "../../../theme/tokens";
import { FirstSyncState } from "../../patients/components/first-sync-card";
import { useFocusedValue } from "../../patients/hooks/use-focused-value";
import { ActivityList } from "../components/activity-list";

/** Uses the patient index only, so it loads no patient's records. */
export function ActivityScreen({
  navigation,
}: TabScreenProps<"Activity">): ReactNode {
  const { t } = useTranslation(["activity", "patients", "common"]);
  const { formatDate } = useFormatter();
  const today = useToday();
  const patients = useFocusedValue(usePatientIndex());
  const isFirstSync = useFirstSyncProgress() !== null;

  function renderContent(): ReactNode {
    // A partial download would report patients as absent and Posts as missing.
    if (isFirstSync) return <FirstSyncState />;
    if (patients.length > 0) {
      return <ActivityList patients={patients} today={today} />;
    }
    return (
      <EmptyState
        icon={CalendarDays}
        title={t("emptyTitle")}
        message={t("emptyMessage")}
        action={{
          label: t("patients:list.add"),
          icon: Plus,
          onPress: () => navigation.navigate("PatientForm", {}),
        }}
      />
    );
  }

  return (
    <Screen
      title={t("common:tabs.Activity")}
      headerAction={
        <Text
          variant="bodyStrong"
          color="textSecondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {formatDate(today)}
        </Text>
      }
    >
      {renderContent()}
    </Screen>
  );
}
