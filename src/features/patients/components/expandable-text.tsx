import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import { spacing } from "../../../theme/tokens";

const COLLAPSED_LINE_COUNT = 4;
/** More characters than the collapsed lines hold at the readable width. */
const COLLAPSED_CHARACTER_COUNT = 440;

interface ExpandableTextProps extends Pick<
  ComponentProps<typeof Text>,
  "variant" | "color"
> {
  readonly text: string;
}

/** Shows short text whole, and the start of long text with "Show more". */
export function ExpandableText({
  text,
  ...textProps
}: ExpandableTextProps): ReactNode {
  const { t } = useTranslation("patients");
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > COLLAPSED_CHARACTER_COUNT ||
    text.split("\n").length > COLLAPSED_LINE_COUNT;

  return (
    <View>
      <Text
        {...textProps}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <View style={styles.toggle}>
          <TextButton
            variant="label"
            label={t(isExpanded ? "showLess" : "showMore")}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: "flex-start", marginVertical: -spacing.sm },
});
