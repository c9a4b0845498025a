import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../theme/colors";
import type { TextVariant } from "../theme/tokens";
import { rowStyles } from "./row-styles";
import { Text } from "./text";

interface RowTextProps extends PropsWithChildren {
  readonly title: string;
  readonly maxTitleLineCount?: number;
  readonly subtitle?: string;
  readonly variant?: TextVariant;
  readonly color?: ColorName;
}

/** The title and subtitle that fill the middle of a row. */
export function RowText({
  title,
  maxTitleLineCount,
  subtitle,
  variant = "bodyStrong",
  color,
  children,
}: RowTextProps): ReactNode {
  return (
    <View style={rowStyles.content}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={maxTitleLineCount}
        style={rowStyles.text}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary" style={rowStyles.text}>
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
