import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../../components/badge";
import { ListCard } from "../../../components/list-card";
import { Text } from "../../../components/text";
import { useListItems } from "../../../core/records/record-hooks";
import { spacing } from "../../../theme/tokens";
import {
  POSTURE_CHANGES,
  type PostureComparison,
} from "../domain/compare-phases";
import { groupPosturesByPosition } from "../domain/incorrect-postures";

const BADGE_APPEARANCES = {
  corrected: { tone: "success", icon: Check },
  remaining: { tone: "warning" },
  new: { tone: "danger", icon: Plus },
} as const;

interface PostureChangesCardProps {
  readonly comparison: PostureComparison;
}

/** Names each position, because a posture can be corrected in one and remain in another. */
export function PostureChangesCard({
  comparison,
}: PostureChangesCardProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const listItems = useListItems();
  const changes = POSTURE_CHANGES.filter(
    (change) => comparison[change].length > 0,
  );

  return (
    <ListCard>
      {changes.map((change) => (
        <View
          key={change}
          role="group"
          aria-label={t(`postureChanges.${change}`)}
          style={styles.change}
        >
          <Text role="heading" variant="section">
            {t(`postureChanges.${change}`)}
          </Text>
          {groupPosturesByPosition(listItems, comparison[change]).map(
            ({ position, postures }) => (
              <View key={position.id} accessible style={styles.position}>
                <Text variant="caption" color="textSecondary">
                  {position.name}
                </Text>
                <View style={styles.badges}>
                  {postures.map(({ id, name }) => (
                    <Badge
                      key={id}
                      label={name}
                      {...BADGE_APPEARANCES[change]}
                    />
                  ))}
                </View>
              </View>
            ),
          )}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  change: { gap: spacing.sm, padding: spacing.lg },
  position: { gap: spacing.xs },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
