import { useNavigation } from "@react-navigation/native";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { formatFullName } from "../domain/patient-name";
import { usePatientDrafts } from "../hooks/use-patient-drafts";
import { NoticeCard } from "./notice-card";

/** Offers each patient card that was open when the system killed the app. */
export function DraftOffers(): ReactNode {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const { drafts, deleteDraft } = usePatientDrafts();

  return drafts.map(({ patientId, input }) => {
    const name = formatFullName(input);
    return (
      <NoticeCard
        key={patientId}
        icon={FilePen}
        title={t("draft.title")}
        message={name ? t("draft.namedMessage", { name }) : t("draft.message")}
      >
        <ButtonRow>
          <Button
            label={t("draft.discard")}
            variant="secondary"
            onPress={() => deleteDraft(patientId)}
          />
          <Button
            label={t("draft.resume")}
            onPress={() => navigation.navigate("PatientForm", { patientId })}
          />
        </ButtonRow>
      </NoticeCard>
    );
  });
}
