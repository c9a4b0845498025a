import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { StackScreenProps } from "../../../navigation/route-params";
import { typography } from "../../../theme/tokens";
import { AssessmentScreen } from "../components/assessment-screen";
import { EarlierNotes } from "../components/earlier-notes";
import { SessionGate } from "../components/session-gate";
import { SessionTextField } from "../components/session-text-field";

const MIN_LINE_COUNT = 9;

export function SessionNotesScreen({
  route,
}: StackScreenProps<"SessionNotes">): ReactNode {
  const { t } = useTranslation("sessions");

  return (
    <SessionGate {...route.params} title={t("notes.title")}>
      {(records) => (
        <AssessmentScreen records={records} title={t("notes.title")}>
          <SessionTextField
            session={records.session}
            field="notes"
            label={t("notes.label")}
            placeholder={t("notes.placeholder")}
            autoFocus={records.session.notes === ""}
            style={styles.input}
          />
          <EarlierNotes records={records} />
        </AssessmentScreen>
      )}
    </SessionGate>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_LINE_COUNT * typography.body.lineHeight },
});
