import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import type { ImagePoint } from "../../../core/records/record-types";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";

const DIRECTIONS = [
  { name: "left", icon: ArrowLeft, x: -1, y: 0 },
  { name: "up", icon: ArrowUp, x: 0, y: -1 },
  { name: "down", icon: ArrowDown, x: 0, y: 1 },
  { name: "right", icon: ArrowRight, x: 1, y: 0 },
] as const;

const NEXT_STEP_PX = { 1: 10, 10: 100, 100: 1 } as const;

interface NudgeControlsProps {
  /** `offset` is in image pixels. */
  readonly onNudge: (offset: ImagePoint) => void;
}

/** The alternative to dragging, and the way to reach an exact pixel. */
export function NudgeControls({ onNudge }: NudgeControlsProps): ReactNode {
  const { t } = useTranslation("measurement");
  const styles = useStyles();
  const [stepPx, setStepPx] = useState<keyof typeof NEXT_STEP_PX>(1);

  return (
    <View style={styles.row}>
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <Touchable
          key={name}
          aria-label={t(`nudge.${name}`)}
          onPress={() => onNudge({ x: x * stepPx, y: y * stepPx })}
          style={[styles.button, styles.arrow]}
        >
          <Icon icon={icon} color="primary" />
        </Touchable>
      ))}
      <Touchable
        aria-label={t("nudge.stepLabel", { step: stepPx })}
        onPress={() => setStepPx(NEXT_STEP_PX[stepPx])}
        style={[styles.button, styles.step]}
      >
        <Text variant="label">{t("nudge.step", { step: stepPx })}</Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
  },
  arrow: { backgroundColor: colors.primaryTint },
  step: { borderWidth: sizes.border, borderColor: colors.controlBorder },
}));
