import ChevronRight from "lucide-react-native/icons/chevron-right";
import Spline from "lucide-react-native/icons/spline";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/icon";
import { Separator } from "../../../components/separator";
import { SwitchRow } from "../../../components/switch-row";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { Scoliosis, Session } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import {
  describeCurve,
  describeMeasurements,
  getStoredScoliosis,
  getVisibleScoliosis,
  hasScoliosisValues,
} from "../domain/scoliosis";
import { getSessionTarget } from "../domain/session-records";
import { ColumnBody, ColumnFrame } from "./column-card";

interface ScoliosisSummaryProps {
  readonly scoliosis: Scoliosis;
}

function ScoliosisSummary({ scoliosis }: ScoliosisSummaryProps): ReactNode {
  const { t } = useTranslation("sessions");
  const formatter = useFormatter();
  const curve = describeCurve(scoliosis, t);

  if (!hasScoliosisValues(scoliosis)) {
    return (
      <Text variant="bodyStrong" color="primary">
        {t("scoliosis.emptySummary")}
      </Text>
    );
  }
  return (
    <>
      {curve ? <Text>{curve}</Text> : null}
      {describeMeasurements(scoliosis, t, formatter).map(
        ({ field, label, value }) => (
          <Text key={field}>
            <Text color="textSecondary">
              {t("scoliosis.measurementPrefix", { label })}
            </Text>{" "}
            {value}
          </Text>
        ),
      )}
      {scoliosis.notes ? (
        <Text color="textSecondary" numberOfLines={2}>
          {scoliosis.notes}
        </Text>
      ) : null}
    </>
  );
}

interface ScoliosisColumnProps {
  readonly session: Session;
  readonly onOpen: () => void;
}

export function ScoliosisColumn({
  session,
  onOpen,
}: ScoliosisColumnProps): ReactNode {
  const { t } = useTranslation("sessions");
  const { isCompact, isWide } = useLayout();
  const { updateRecord } = useRecordActions();
  const scoliosis = getVisibleScoliosis(session);
  const hasHiddenValues =
    !scoliosis && hasScoliosisValues(getStoredScoliosis(session));

  return (
    <ColumnFrame>
      <SwitchRow
        label={t("scoliosis.title")}
        description={hasHiddenValues ? t("scoliosis.valuesKept") : undefined}
        icon={isCompact ? undefined : Spline}
        variant="section"
        isOn={session.scoliosisEnabled}
        onChange={(scoliosisEnabled) =>
          updateRecord(getSessionTarget(session), { scoliosisEnabled })
        }
      />
      {!scoliosis && isWide && (
        <ColumnBody>
          <Text color="textSecondary" style={styles.offHint}>
            {t("scoliosis.offHint")}
          </Text>
        </ColumnBody>
      )}
      {scoliosis && (
        <Touchable
          accessibilityHint={t("scoliosis.title")}
          onPress={onOpen}
          style={styles.button}
        >
          <Separator />
          <ColumnBody>
            <View style={styles.row}>
              <View style={styles.summary}>
                <ScoliosisSummary scoliosis={scoliosis} />
              </View>
              <Icon icon={ChevronRight} />
            </View>
          </ColumnBody>
        </Touchable>
      )}
    </ColumnFrame>
  );
}

const styles = StyleSheet.create({
  offHint: { marginTop: -spacing.md },
  button: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  summary: { flex: 1 },
});
