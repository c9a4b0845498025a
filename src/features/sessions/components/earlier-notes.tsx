import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard } from "../../../components/list-card";
import { SectionHeader } from "../../../components/section-header";
import { Text } from "../../../components/text";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { ExpandableText } from "../../patients/components/expandable-text";
import { getEarlierSessions, getSessionNumber } from "../domain/session-order";
import type { SessionRecords } from "../domain/session-records";

const MAX_NOTE_COUNT = 3;

interface EarlierNotesProps {
  readonly records: SessionRecords;
}

/** The cycle's most recent notes, to read while writing. */
export function EarlierNotes({
  records: { sessions, session },
}: EarlierNotesProps): ReactNode {
  const { t } = useTranslation("sessions");
  const { formatDate } = useFormatter();
  const sessionsWithNotes = getEarlierSessions(sessions, session)
    .filter(({ notes }) => notes !== "")
    .slice(0, MAX_NOTE_COUNT);

  if (sessionsWithNotes.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("notes.earlier")} />
      <ListCard>
        {sessionsWithNotes.map((earlierSession) => (
          <View key={earlierSession.id} style={styles.note}>
            <Text variant="label" color="textSecondary">
              {joinDetails([
                t("numberedTitle", {
                  number: getSessionNumber(sessions, earlierSession),
                }),
                formatDate(earlierSession.date),
              ])}
            </Text>
            <ExpandableText text={earlierSession.notes} />
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
