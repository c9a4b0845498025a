import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSaveState } from "../core/records/record-hooks";
import { sizes, spacing } from "../theme/tokens";
import { useLayout } from "../theme/use-layout";
import { Icon } from "./icon";
import { Text } from "./text";

const APPEARANCES = {
  saved: { icon: Check, color: "textSecondary", labelKey: "status.saved" },
  saving: { icon: Ellipsis, color: "textSecondary", labelKey: "status.saving" },
  failed: { icon: TriangleAlert, color: "danger", labelKey: "status.notSaved" },
} as const;

/** A longer label wraps under its icon, and leaves the title its room. */
const MAX_WIDTH = 76;

/** The header action of a screen that saves each change. A narrow window shows the icon alone. */
export function SaveIndicator(): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { icon, color, labelKey } = APPEARANCES[useSaveState().status];

  return (
    <View
      accessible
      role="status"
      aria-label={t(labelKey)}
      style={styles.indicator}
    >
      <Icon icon={icon} color={color} size={sizes.iconSmall} />
      {!isNarrow && (
        <Text variant="caption" color={color} numberOfLines={1}>
          {t(labelKey)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minWidth: sizes.touchTarget,
    maxWidth: MAX_WIDTH,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
