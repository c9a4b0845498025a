import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { BodyFigure } from "../../../components/body-figure";
import { Logo } from "../../../components/logo";
import { Text } from "../../../components/text";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { BAR_MAX_FONT_SCALE, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";

const GEOMETRIES = {
  narrow: { logoSize: 44, textWidth: 204, figureHeight: 400, topInset: 24 },
  regular: { logoSize: 56, textWidth: 216, figureHeight: 660, topInset: 32 },
  wide: { logoSize: 72, textWidth: 240, figureHeight: 1000, topInset: 64 },
} as const;

interface BrandHeroProps {
  readonly style: StyleProp<ViewStyle>;
}

/** The logo and name beside the body figure, which the panel's height crops. */
export function BrandHero({ style }: BrandHeroProps): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const styles = useStyles();
  const { isCompact, isNarrow, isWide } = useLayout();
  const phoneGeometry = isNarrow ? GEOMETRIES.narrow : GEOMETRIES.regular;
  const { logoSize, textWidth, figureHeight, topInset } = isWide
    ? GEOMETRIES.wide
    : phoneGeometry;

  return (
    <View style={[styles.hero, style]}>
      <View style={styles.content}>
        {!isCompact && (
          <View style={styles.figure}>
            <BodyFigure
              variant="silhouette"
              height={figureHeight}
              topInset={topInset}
            />
          </View>
        )}
        <Logo size={logoSize} />
        <Text
          variant="display"
          color="onEmphasis"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.name}
        >
          {t("common:appName")}
        </Text>
        {!isCompact && (
          <Text color="onEmphasis" style={{ maxWidth: textWidth }}>
            {t("tagline")}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, overflow: "hidden", backgroundColor: colors.emphasis },
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  figure: { position: "absolute", top: 0, right: -spacing.md },
  name: { marginTop: spacing.md },
}));
