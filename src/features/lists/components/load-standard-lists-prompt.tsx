import { useNavigation } from "@react-navigation/native";
import ListPlus from "lucide-react-native/icons/list-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import type { ListKind } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { useStandardLists } from "../hooks/use-standard-lists";

interface LoadStandardListsPromptProps {
  readonly kind: ListKind;
}

/** A card that stands in for a picker whose list is empty. */
export function LoadStandardListsPrompt({
  kind,
}: LoadStandardListsPromptProps): ReactNode {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const { loadEmptyLists } = useStandardLists();

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section" align="center">
        {t(`kinds.${kind}.emptyTitle`)}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {t("standard.offer")}
      </Text>
      <Button
        label={t("standard.load")}
        icon={ListPlus}
        variant="secondary"
        onPress={loadEmptyLists}
      />
      <TextButton
        label={t("standard.writeOwn")}
        onPress={() => navigation.navigate("Lists", { kind })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  message: { marginBottom: spacing.sm },
});
