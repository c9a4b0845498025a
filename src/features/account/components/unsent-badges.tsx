import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../../components/badge";
import { spacing } from "../../../theme/tokens";
import { getNonZeroKeys, type UnsentCounts } from "../domain/unsent-counts";

interface UnsentBadgesProps {
  readonly counts: UnsentCounts;
}

export function UnsentBadges({ counts }: UnsentBadgesProps): ReactNode {
  const { t } = useTranslation("account");

  return (
    <View style={styles.badges}>
      {getNonZeroKeys(counts).map((key) => (
        <Badge
          key={key}
          tone="warning"
          label={t(`unsent.${key}`, { count: counts[key] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
