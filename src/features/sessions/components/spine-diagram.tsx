import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { Text } from "../../../components/text";
import type { Scoliosis } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { useTheme } from "../../../theme/use-theme";
import { calculateVertebraOffsets } from "../domain/spine-geometry";

const WIDTH = 104;
const HEIGHT = 182;
const STROKE_WIDTH = 1.5;
/** The right half of the outline, from the crown to the hip. */
const HALF_BODY_PATH =
  "M0 2C8 2 13 8 13 17C13 24 10 29 7.5 32C7 36 7.5 39 11 41C18 45 27 45.5 33 48.5C39 52 40.5 59 41 67C42 82 44.5 92 45.5 104C47 118 49 134 49.5 148C50 158 42.5 159 42 149C40 135 36 120 35 107C33.5 96 31 86 29.5 77C29 92 25 106 24 119C24 133 31 146 32 160C32.5 168 32 175 31 182";
const VERTEBRA = { width: 9, height: 4.6, radius: 2, firstY: 43, pitch: 6.4 };
const MAX_OFFSET = 9;

interface SpineDiagramProps {
  readonly scoliosis: Scoliosis;
}

/** Decorative: shows which way the chosen curve bulges, on a back. */
export function SpineDiagram({ scoliosis }: SpineDiagramProps): ReactNode {
  const { t } = useTranslation("sessions");
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.diagram}>
      <View>
        <Svg
          width={WIDTH}
          height={HEIGHT}
          viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}
        >
          {[1, -1].map((scaleX) => (
            <Path
              key={scaleX}
              d={`${HALF_BODY_PATH}H-1V2Z`}
              transform={`scale(${scaleX} 1)`}
              fill={colors.primaryTint}
            />
          ))}
          {[1, -1].map((scaleX) => (
            <Path
              key={scaleX}
              d={HALF_BODY_PATH}
              transform={`scale(${scaleX} 1)`}
              fill="none"
              stroke={colors.primary}
              strokeWidth={STROKE_WIDTH}
              strokeLinejoin="round"
            />
          ))}
          {calculateVertebraOffsets(scoliosis).map((offset, index) => (
            <Rect
              key={index}
              x={offset * MAX_OFFSET - VERTEBRA.width / 2}
              y={VERTEBRA.firstY + index * VERTEBRA.pitch}
              width={VERTEBRA.width}
              height={VERTEBRA.height}
              rx={VERTEBRA.radius}
              fill={colors.primary}
            />
          ))}
        </Svg>
        <View style={styles.sides}>
          <Text variant="label" color="textSecondary">
            {t("scoliosis.diagram.left")}
          </Text>
          <Text variant="label" color="textSecondary">
            {t("scoliosis.diagram.right")}
          </Text>
        </View>
      </View>
      <Text variant="footnote" color="textSecondary">
        {t("scoliosis.diagram.caption")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignItems: "center", gap: spacing.xs },
  sides: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    top: spacing.sm,
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
