import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useContentPadding } from "../../../components/use-content-padding";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { describeImage } from "../../images/domain/image-tags";
import {
  COMPARISON_SIDES,
  type ComparisonPair,
  getPaneHeightRatio,
} from "../domain/comparison-pair";
import { getPlumbLineX } from "../domain/markers";
import { AnnotatedImage } from "./annotated-image";

export interface ComparisonOptions {
  readonly hasLines: boolean;
  readonly hasGrid: boolean;
  readonly isCropped: boolean;
}

interface ComparisonPanesProps {
  readonly pair: ComparisonPair;
  readonly options: ComparisonOptions;
}

/** Two images side by side. Each opens the measuring tools at its plumb line. */
export function ComparisonPanes({
  pair,
  options: { hasLines, hasGrid, isCropped },
}: ComparisonPanesProps): ReactNode {
  const { t } = useTranslation("measurement");
  const { t: translateImages } = useTranslation("images");
  const formatter = useFormatter();
  const styles = useStyles();
  const navigation = useNavigation();
  const { paddingHorizontal } = useContentPadding(sizes.wideWidth);
  const rowWidth = useWindowDimensions().width - 2 * paddingHorizontal;
  const width = (rowWidth - spacing.sm) / 2 - 2 * sizes.border;
  const height = width * getPaneHeightRatio(pair, isCropped);

  return (
    <View style={styles.row}>
      {COMPARISON_SIDES.map((side) => {
        const image = pair[side];
        const title = t(`comparison.${side}.title`);
        const date = formatter.formatDate(image.date);
        const details = describeImage(image, translateImages, formatter);
        const annotations = hasLines
          ? { plumbLineX: getPlumbLineX(image) }
          : { plumbLineX: null, anglePoints: null };

        return (
          <Touchable
            key={side}
            aria-label={joinDetails([title, date, details])}
            onPress={() =>
              navigation.navigate("ImageMeasurement", {
                patientId: image.patientId,
                imageId: image.id,
                initialTool: "plumbLine",
              })
            }
            style={styles.pane}
          >
            <View style={styles.photo}>
              <AnnotatedImage
                image={{ ...image, ...annotations }}
                size={{ width, height }}
                hasGrid={hasGrid}
                isCropped={isCropped}
              />
            </View>
            <View style={styles.caption}>
              <Text variant="label" color="primary">
                {title}
              </Text>
              <Text variant="section">{date}</Text>
              {details !== "" && (
                <Text variant="caption" color="textSecondary">
                  {details}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", gap: spacing.sm },
  pane: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  photo: { backgroundColor: colors.photoBackground },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
