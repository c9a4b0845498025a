import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CountPill } from "../../../components/count-pill";
import { Icon } from "../../../components/icon";
import { ListCard } from "../../../components/list-card";
import { rowStyles } from "../../../components/row-styles";
import { RowText } from "../../../components/row-text";
import { Touchable } from "../../../components/touchable";
import { spacing } from "../../../theme/tokens";
import { isActiveItem } from "../../lists/domain/list-items";
import type { PostureGroup } from "../domain/incorrect-postures";
import type { PhaseTarget } from "../domain/session-phases";
import { useSessionPhases } from "../hooks/use-session-phases";
import { PostureRow } from "./posture-row";

interface PositionCountProps {
  readonly target: PhaseTarget;
  readonly positionId: string;
}

function PositionCount({ target, positionId }: PositionCountProps): ReactNode {
  const markedCount = useSessionPhases(target, (phases) => {
    const entries = phases[target.phase]?.incorrectPostureIds ?? [];
    return entries.filter((entry) => entry.positionId === positionId).length;
  });

  return (
    <View style={styles.count}>
      <CountPill count={markedCount} />
    </View>
  );
}

interface PositionCardProps extends PostureGroup {
  readonly target: PhaseTarget;
}

export function PositionCard({
  target,
  position,
  postures,
}: PositionCardProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const [isExpanded, setIsExpanded] = useState(true);

  return (
    <ListCard>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <RowText
          title={position.name}
          subtitle={isActiveItem(position) ? undefined : t("postures.archived")}
          variant="section"
        />
        <PositionCount target={target} positionId={position.id} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded &&
        postures.map((posture) => (
          <PostureRow
            key={posture.id}
            target={target}
            position={position}
            posture={posture}
          />
        ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // The pill is taller than the title. Without this, the first tick would move the rows under the thumb.
  count: { marginVertical: -spacing.xs },
});
