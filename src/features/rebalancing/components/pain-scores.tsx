import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { MAX_NRS } from "../domain/compare-phases";

export const SCORES = Array.from(
  { length: MAX_NRS + 1 },
  (_score, index) => index,
);

/** One sixth, rounded down so that the sixth score never wraps. */
const WRAPPED_TARGET_WIDTH = "16.6%";

interface PainScoresProps {
  readonly value: number | null;
  readonly onChange: (score: number) => void;
}

/** The slider's scores as buttons. On a phone, 11 touch targets need two rows. */
export function PainScores({ value, onChange }: PainScoresProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const styles = useStyles();
  const { isWide } = useLayout();

  return (
    <View role="radiogroup" style={styles.scores}>
      {SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          aria-label={t("pain.score", { score, maximum: MAX_NRS })}
          aria-checked={score === value}
          onPress={() => onChange(score)}
          style={isWide ? styles.singleRowTarget : styles.wrappedTarget}
        >
          <View style={[styles.key, score === value && styles.selectedKey]}>
            <Text
              variant="bodyStrong"
              color={score === value ? "onPrimary" : "text"}
            >
              {score}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scores: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  singleRowTarget: { flex: 1 },
  wrappedTarget: { width: WRAPPED_TARGET_WIDTH },
  key: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    margin: spacing.xs / 2,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceSubtle,
  },
  selectedKey: { backgroundColor: colors.primary },
}));
