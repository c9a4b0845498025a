import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/icon-button";
import { useNeedsReview } from "../../../core/review/review-hooks";
import type { StackScreenProps } from "../../../navigation/route-params";
import { ImageSection } from "../../images/components/image-section";
import { PrecautionsBanner } from "../../patients/components/precautions-banner";
import { ReviewAnnouncement } from "../../review/components/review-announcement";
import { AssessmentScreen } from "../components/assessment-screen";
import { SessionColumns } from "../components/session-columns";
import { SessionGate } from "../components/session-gate";
import { type MenuStep, SessionMenu } from "../components/session-menu";
import { getSessionNumber } from "../domain/session-order";
import type { SessionRecords } from "../domain/session-records";

interface SessionOverviewProps {
  readonly records: SessionRecords;
}

function SessionOverview({ records }: SessionOverviewProps): ReactNode {
  const { t } = useTranslation(["sessions", "common"]);
  const [menuStep, setMenuStep] = useState<MenuStep>("closed");
  const { patient, sessions, session } = records;
  const needsReview = useNeedsReview(session.id);
  const sessionNumber = getSessionNumber(sessions, session);

  return (
    <>
      <AssessmentScreen
        records={records}
        title={t("numberedTitle", { number: sessionNumber })}
        isWide
        headerAction={
          <IconButton
            icon={Ellipsis}
            label={t("common:actions.more")}
            onPress={() => setMenuStep("actions")}
          />
        }
      >
        <PrecautionsBanner precautions={patient.precautions} />
        {needsReview && <ReviewAnnouncement />}
        <SessionColumns records={records} />
        <ImageSection records={records} sessionId={session.id} />
      </AssessmentScreen>
      <SessionMenu
        records={records}
        sessionNumber={sessionNumber}
        step={menuStep}
        onStepChange={setMenuStep}
      />
    </>
  );
}

export function SessionScreen({
  route,
}: StackScreenProps<"Session">): ReactNode {
  const { t } = useTranslation("sessions");

  return (
    <SessionGate {...route.params} title={t("title")}>
      {(records) => <SessionOverview records={records} />}
    </SessionGate>
  );
}
