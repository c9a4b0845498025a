import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { Icon } from "../../../components/icon";
import { LabelValueRow } from "../../../components/label-value-row";
import { RowText } from "../../../components/row-text";
import type { MedicalHistory } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { getRecordedSections } from "../domain/medical-history";

const PREVIEW_LINE_COUNT = 2;

interface MedicalHistoryCardProps {
  readonly history: MedicalHistory;
  readonly onPress: () => void;
}

export function MedicalHistoryCard({
  history,
  onPress,
}: MedicalHistoryCardProps): ReactNode {
  const { t } = useTranslation("patients");
  const sections = getRecordedSections(history);

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <RowText
          variant="section"
          title={t("history.title")}
          subtitle={sections.length === 0 ? t("history.empty") : undefined}
        />
        <Icon icon={ChevronRight} />
      </View>
      {sections.length > 0 && (
        <View style={styles.sections}>
          {sections.map((section) => (
            <LabelValueRow
              key={section}
              label={t(`history.sections.${section}`)}
              value={history[section]}
              numberOfLines={PREVIEW_LINE_COUNT}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  sections: { gap: spacing.xs },
});
