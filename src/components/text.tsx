import { createContext, type ReactNode, type Ref, use } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import type { ColorName } from "../theme/colors";
import { type TextVariant, typography } from "../theme/tokens";
import { useTheme } from "../theme/use-theme";

/** Caps the system text scale of every `Text` below it. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  readonly ref?: Ref<NativeText>;
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: "center" | "right";
}

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
