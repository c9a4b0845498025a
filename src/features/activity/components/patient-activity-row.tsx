import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "../../../components/icon";
import { rowStyles } from "../../../components/row-styles";
import { Touchable } from "../../../components/touchable";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { PatientIdentity } from "../../patients/components/patient-identity";

interface PatientActivityRowProps {
  readonly patient: PatientIndexEntry;
  readonly subtitle: string;
  readonly badge: ReactNode;
  readonly onPress: () => void;
}

/** Beside an avatar, a small phone has no room for both the name and the badge. */
export function PatientActivityRow({
  patient,
  subtitle,
  badge,
  onPress,
}: PatientActivityRowProps): ReactNode {
  const { isNarrow } = useLayout();

  return (
    <Touchable onPress={onPress} style={[rowStyles.row, styles.row]}>
      <PatientIdentity patient={patient} subtitle={subtitle}>
        {isNarrow && badge}
      </PatientIdentity>
      {!isNarrow && badge}
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
});
