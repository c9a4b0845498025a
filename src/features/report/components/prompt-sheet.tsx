import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/button";
import { Sheet } from "../../../components/sheet";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { usePromptContent } from "../hooks/use-prompt-content";
import type {
  ReportActions,
  ReportJob,
  ReportPrompt,
} from "../hooks/use-report-flow";

interface PromptSheetProps {
  readonly prompt: ReportPrompt;
  readonly job: ReportJob;
  readonly actions: ReportActions;
}

export function PromptSheet({
  prompt,
  job,
  actions,
}: PromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { title, message, choices } = usePromptContent(prompt, job, actions);

  return (
    <Sheet title={title} onClose={actions.cancelReport}>
      <Text color="textSecondary">{message}</Text>
      <View style={styles.choices}>
        {choices.map((choice, index) => (
          <Button
            key={choice.label}
            variant={index === 0 ? "primary" : "secondary"}
            {...choice}
          />
        ))}
        <Button
          label={t("actions.cancel")}
          variant="secondary"
          onPress={actions.cancelReport}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm, marginTop: spacing.sm },
});
