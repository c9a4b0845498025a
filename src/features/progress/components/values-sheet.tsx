import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard } from "../../../components/list-card";
import { rowStyles } from "../../../components/row-styles";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { useLayout } from "../../../theme/use-layout";
import {
  getRecordedIndexes,
  type ProgressSeries,
} from "../domain/progress-series";
import { useProgressFormatter } from "../hooks/use-progress-formatter";

interface ValuesSheetProps {
  readonly series: ProgressSeries;
  readonly onClose: () => void;
}

/** The chart as text, newest session first. */
export function ValuesSheet({ series, onClose }: ValuesSheetProps): ReactNode {
  const { t } = useTranslation("progress");
  const { isNarrow } = useLayout();
  const { describeSession, describeValues } = useProgressFormatter();

  return (
    <Sheet title={t(`titles.${series.metric}`)} onClose={onClose}>
      {series.joint !== "" && <Text color="textSecondary">{series.joint}</Text>}
      <ListCard>
        {getRecordedIndexes(series)
          .reverse()
          .map((index) => (
            <View
              key={index}
              accessible
              style={[rowStyles.row, isNarrow ? styles.stacked : styles.spread]}
            >
              <Text variant="caption" color="textSecondary">
                {describeSession(series, index)}
              </Text>
              <Text variant="bodyStrong">{describeValues(series, index)}</Text>
            </View>
          ))}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spread: { flexWrap: "wrap", justifyContent: "space-between", rowGap: 0 },
  stacked: { flexDirection: "column", alignItems: "stretch", rowGap: 0 },
});
