import { useNavigation } from "@react-navigation/native";
import FilePen from "lucide-react-native/icons/file-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/button";
import { ButtonRow } from "../../../components/button-row";
import { Card } from "../../../components/card";
import { IconTile } from "../../../components/icon-tile";
import { RowText } from "../../../components/row-text";
import { spacing } from "../../../theme/tokens";
import { formatFullName } from "../domain/patient-name";
import { usePatientDrafts } from "../hooks/use-patient-drafts";

/** Offers each patient card that was open when the system killed the app. */
export function DraftOffers(): ReactNode {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const { drafts, deleteDraft } = usePatientDrafts();

  return drafts.map(({ patientId, input }) => {
    const name = formatFullName(input);
    return (
      <Card key={patientId} style={styles.card}>
        <View style={styles.header}>
          <IconTile icon={FilePen} tone="warning" />
          <RowText
            title={t("draft.title")}
            subtitle={
              name ? t("draft.namedMessage", { name }) : t("draft.message")
            }
          />
        </View>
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
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
