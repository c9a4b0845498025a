import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import type { ExamSection } from "../domain/exam-tables";

interface ColumnHeadingsProps {
  readonly columnIds: ExamSection["columnIds"];
  /** The width of the figure between the columns. */
  readonly gap: number;
}

export function ColumnHeadings({
  columnIds,
  gap,
}: ColumnHeadingsProps): ReactNode {
  const { t } = useTranslation("retractions");

  return (
    <View style={[styles.headings, { gap }]}>
      {columnIds.map((columnId, columnIndex) => (
        <Text
          key={columnId}
          variant="label"
          color="textSecondary"
          align={columnIndex > 0 ? "right" : undefined}
          style={styles.heading}
        >
          {t(`columns.${columnId}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: "row", alignItems: "flex-end" },
  heading: { flex: 1 },
});
