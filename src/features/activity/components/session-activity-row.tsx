import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/badge";
import type { SessionSummary } from "../../../core/records/patient-index";
import { useFormatter } from "../../../i18n/use-formatter";
import type { SessionActivity } from "../domain/activity";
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
  readonly today: string;
}

export function SessionActivityRow({
  entry: { patient, session },
  today,
}: SessionActivityRowProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const navigation = useNavigation();

  return (
    <PatientActivityRow
      patient={patient}
      subtitle={formatRelativeDate(session.date, today)}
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
