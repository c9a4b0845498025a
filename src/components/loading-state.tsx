import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes, spacing } from "../theme/tokens";
import { Card } from "./card";
import { useContentPadding } from "./use-content-padding";

const CARD_OPACITIES = [1, 0.85, 0.65, 0.45, 0.25];

/** Skeleton cards that fill a `Screen` while its records load. */
export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const padding = useContentPadding();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("status.loading")}
      aria-busy
      style={[styles.list, padding]}
    >
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={[styles.block, styles.tile]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, gap: spacing.sm, overflow: "hidden" },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
  block: { borderRadius: radii.button, backgroundColor: colors.surfaceSubtle },
  tile: { width: sizes.field, height: sizes.field },
  title: { width: "65%", height: spacing.lg },
  subtitle: { width: "40%", height: spacing.md },
}));
