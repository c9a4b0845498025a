import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/badge";
import type { SessionSummary } from "../../../core/records/patient-index";
import { useFormatter } from "../../../i18n/use-formatter";
import { describeBirthDate } from "../../patients/domain/patient-details";
import type { SessionActivity } from "../domain/activity";
import type { ActivitySection } from "../domain/activity-rows";
import { PatientActivityRow } from "./patient-activity-row";

function PhasesBadge({
  hasPre,
  hasPost,
}: Pick<SessionSummary, "hasPre" | "hasPost">): ReactNode {
  const { t } = useTranslation("activity");

  if (hasPre && hasPost) {
    return <Badge label={t("phases.both")} tone="success" icon={Check} />;
  }
  if (hasPre) return <Badge label={t("phases.preOnly")} tone="warning" />;
  return <Badge label={t(hasPost ? "phases.postOnly" : "phases.none")} />;
}

interface SessionActivityRowProps {
  readonly entry: SessionActivity;
  readonly section: ActivitySection;
  readonly today: string;
}

export function SessionActivityRow({
  entry: { patient, session },
  section,
  today,
}: SessionActivityRowProps): ReactNode {
  const { t } = useTranslation("patients");
  const formatter = useFormatter();
  const navigation = useNavigation();
  // The header of the "today" section already states the session's date.
  const subtitle =
    section === "today"
      ? describeBirthDate(patient.birthDate, t, formatter)
      : formatter.formatRelativeDate(session.date, today);

  return (
    <PatientActivityRow
      patient={patient}
      subtitle={subtitle}
      badge={<PhasesBadge hasPre={session.hasPre} hasPost={session.hasPost} />}
      onPress={() =>
        navigation.navigate("Session", {
          patientId: patient.id,
          sessionId: session.id,
        })
      }
    />
  );
}
