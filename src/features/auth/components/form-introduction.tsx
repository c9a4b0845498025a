import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StateIllustration } from "../../../components/state-illustration";
import { Text } from "../../../components/text";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";

interface FormIntroductionProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
}

export function FormIntroduction({
  icon,
  title,
  message,
}: FormIntroductionProps): ReactNode {
  const { isNarrow } = useLayout();

  return (
    <View style={styles.introduction}>
      {!isNarrow && (
        <View style={styles.illustration}>
          <StateIllustration icon={icon} />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, padding: spacing.sm },
  illustration: { alignItems: "center", paddingVertical: spacing.sm },
});
