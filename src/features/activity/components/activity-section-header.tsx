import CalendarDays from "lucide-react-native/icons/calendar-days";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { IconTile } from "../../../components/icon-tile";
import { rowStyles } from "../../../components/row-styles";
import { SectionHeader } from "../../../components/section-header";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import type { ActivitySection } from "../domain/activity-rows";

interface ActivitySectionHeaderProps {
  readonly section: ActivitySection;
  readonly isEmpty: boolean;
}

export function ActivitySectionHeader({
  section,
  isEmpty,
}: ActivitySectionHeaderProps): ReactNode {
  const { t } = useTranslation("activity");

  return (
    <View style={[styles.header, !isEmpty && styles.aboveRows]}>
      <SectionHeader
        title={t(`sections.${section}.title`)}
        detail={
          section === "today" ? undefined : t(`sections.${section}.detail`)
        }
      />
      {isEmpty && (
        <Card style={rowStyles.row}>
          {section === "today" ? (
            <IconTile icon={CalendarDays} />
          ) : (
            <IconTile icon={Check} tone="success" />
          )}
          <Text color="textSecondary" style={styles.message}>
            {t(`sections.${section}.empty`)}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md },
  aboveRows: { paddingBottom: spacing.md },
  message: { flex: 1 },
});
