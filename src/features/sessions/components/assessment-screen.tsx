import type { ReactNode } from "react";

import { SaveIndicator } from "../../../components/save-indicator";
import { Screen, type ScreenProps } from "../../../components/screen";
import { ScrollContent } from "../../../components/scroll-content";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { formatFullName } from "../../patients/domain/patient-name";
import type { SessionRecords } from "../domain/session-records";

// One element for all renders, so that an edit does not reconfigure the native bar.
const SAVE_INDICATOR = <SaveIndicator />;

interface AssessmentScreenProps extends Omit<ScreenProps, "subtitle"> {
  readonly records: Pick<SessionRecords, "patient" | "session">;
  /** A change, such as another tab, remounts the content scrolled to its top. */
  readonly contentKey?: string;
}

/** The scrolling frame of a session's screens, whose header names the patient and the date. */
export function AssessmentScreen({
  records: { patient, session },
  contentKey,
  headerAction = SAVE_INDICATOR,
  children,
  ...screenProps
}: AssessmentScreenProps): ReactNode {
  const { formatDate } = useFormatter();

  return (
    <Screen
      {...screenProps}
      subtitle={joinDetails([
        formatFullName(patient),
        formatDate(session.date),
      ])}
      headerAction={headerAction}
    >
      <ScrollContent key={contentKey}>{children}</ScrollContent>
    </Screen>
  );
}
