import Slider from "@react-native-community/slider";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { useRecordActions } from "../../../core/records/record-hooks";
import { MISSING_VALUE } from "../../../i18n/formatter";
import { sizes, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { useTheme } from "../../../theme/use-theme";
import { MAX_NRS } from "../domain/compare-phases";
import type { PhaseTarget } from "../domain/session-phases";
import { useReferencePhases } from "../hooks/use-reference-phases";
import { useSessionPhases } from "../hooks/use-session-phases";
import { PainScores, SCORES } from "./pain-scores";
import { ReferenceHint } from "./reference-hint";

const THUMB_SIZE = 26;

interface PainCardProps {
  readonly target: PhaseTarget;
}

export function PainCard({ target }: PainCardProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { colors } = useTheme();
  const { isCompact, isNarrow, isWide } = useLayout();
  const { updateRecord } = useRecordActions();
  const reference = useReferencePhases(target, "pain");
  const savedScore = useSessionPhases(
    target,
    (phases) => phases[target.phase]?.nrs ?? null,
  );
  // A drag is saved once, on release.
  const [draggedScore, setDraggedScore] = useState<number | null>(null);
  const score = draggedScore ?? savedScore;

  function saveScore(nrs: number | null): void {
    void updateRecord(target, { nrs });
    setDraggedScore(null);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="section"
          style={isCompact ? styles.fullWidthTitle : styles.title}
        >
          {t("metrics.pain")}
        </Text>
        {score !== null && (
          <TextButton
            variant="label"
            label={t("pain.clear")}
            aria-label={t("pain.clearLabel")}
            onPress={() => saveScore(null)}
          />
        )}
        <View
          accessible
          aria-label={score === null ? t("outcomes.notRecorded") : undefined}
          style={styles.score}
        >
          <Text
            variant="metric"
            color={score === null ? "textSecondary" : "text"}
          >
            {score ?? MISSING_VALUE}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t("pain.maximum", { maximum: MAX_NRS })}
          </Text>
        </View>
      </View>
      <View style={[styles.scale, isNarrow && styles.narrowScale]}>
        <View style={isWide ? styles.wideTrack : styles.track}>
          <Slider
            accessibilityLabel={t("metrics.pain")}
            accessibilityIncrements={SCORES.map(String)}
            accessibilityUnits={t("pain.spokenUnit")}
            maximumValue={MAX_NRS}
            step={1}
            value={score ?? 0}
            tapToSeek
            onSlidingStart={setDraggedScore}
            // A screen reader changes the value without starting a drag.
            onValueChange={draggedScore === null ? saveScore : setDraggedScore}
            onSlidingComplete={saveScore}
            thumbSize={THUMB_SIZE}
            thumbTintColor={
              score === null ? colors.controlBorder : colors.primary
            }
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.border}
            style={styles.slider}
          />
        </View>
        <PainScores value={score} onChange={saveScore} />
      </View>
      {reference && (
        <ReferenceHint
          reference={reference}
          metric="pain"
          editedPhase={target.phase}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    alignContent: "center",
    gap: spacing.sm,
  },
  title: { flex: 1 },
  // Enlarged text would otherwise wrap when Clear appears, and move the slider during a drag.
  fullWidthTitle: { width: "100%" },
  score: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  scale: { marginTop: -spacing.sm, marginHorizontal: -spacing.xs / 2 },
  // Six touch targets are wider than the card's content on a small phone.
  narrowScale: { marginHorizontal: -spacing.xs - sizes.border },
  track: { marginHorizontal: (THUMB_SIZE + spacing.xs) / 2 },
  // Together these margins centre the thumb over each score of a single row.
  wideTrack: { marginHorizontal: `${100 / SCORES.length / 2}%` },
  slider: { height: sizes.touchTarget, marginHorizontal: -THUMB_SIZE / 2 },
});
