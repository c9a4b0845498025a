import { useNavigation } from "@react-navigation/native";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/empty-state";
import { Screen } from "../../../components/screen";

interface DeletedRecordScreenProps {
  readonly title: string;
  readonly recordType: "patient" | "cycle" | "session";
}

/** Replaces the screen of a record that another device deleted. */
export function DeletedRecordScreen({
  title,
  recordType,
}: DeletedRecordScreenProps): ReactNode {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();

  function leaveScreen(): void {
    // Every screen above the tabs belongs to the deleted patient.
    if (recordType === "patient") {
      navigation.navigate("Tabs", undefined, { pop: true });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen title={title}>
      <EmptyState
        icon={FileX}
        title={t(`deletedRecord.${recordType}`)}
        message={t("deletedRecord.message")}
        action={{ label: t("deletedRecord.action"), onPress: leaveScreen }}
      />
    </Screen>
  );
}
