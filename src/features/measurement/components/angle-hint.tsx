import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../components/text";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, spacing } from "../../../theme/tokens";

/** It lies over the photo, because a change of layout would move the photo under the finger. */
export function AngleHint(): ReactNode {
  const { t } = useTranslation("measurement");
  const styles = useStyles();

  return (
    <View style={styles.hint}>
      <Text variant="label" color="onPhoto" align="center">
        {t("tools.angle.hint")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    alignSelf: "center",
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.photoScrim,
    pointerEvents: "none",
  },
}));
