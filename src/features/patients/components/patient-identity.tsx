import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { rowStyles } from "../../../components/row-styles";
import { RowText } from "../../../components/row-text";
import { Text } from "../../../components/text";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { spacing } from "../../../theme/tokens";
import { PatientAvatar } from "../../images/components/patient-avatar";
import { formatFullName } from "../domain/patient-name";

const MAX_NAME_LINE_COUNT = 3;

interface PatientIdentityProps extends PropsWithChildren {
  readonly patient: PatientIndexEntry;
  readonly subtitle: string;
}

/** The avatar and name at the start of a row. `children` go under the subtitle. */
export function PatientIdentity({
  patient,
  subtitle,
  children,
}: PatientIdentityProps): ReactNode {
  return (
    <>
      <PatientAvatar patient={patient} size="row" />
      <RowText
        title={formatFullName(patient)}
        maxTitleLineCount={MAX_NAME_LINE_COUNT}
      >
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary" style={rowStyles.text}>
            {subtitle}
          </Text>
          {children}
        </View>
      </RowText>
    </>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: "stretch", alignItems: "flex-start", gap: spacing.xs },
});
