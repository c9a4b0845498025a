import type { LucideIcon } from "lucide-react-native";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";

import { useTheme } from "../theme/use-theme";
import { Field, type FieldProps } from "./field";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { useInputStyles } from "./use-input-styles";

/** The share of the character limit from which the count is shown. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends FieldProps, TextInputProps {
  readonly value: string;
  readonly icon?: LucideIcon;
  readonly trailing?: ReactNode;
  /** Stated near the limit, as `maxLength` is, but longer text is kept for validation to refuse. */
  readonly characterLimit?: number;
  /** Marks the box when the error is shown outside this field. */
  readonly isInvalid?: boolean;
  readonly boxStyle?: StyleProp<ViewStyle>;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  characterLimit,
  isInvalid = Boolean(error),
  boxStyle,
  secureTextEntry = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const { length } = inputProps.value;
  const limit = characterLimit ?? inputProps.maxLength ?? Infinity;
  const visibleHint =
    length >= limit * COUNTER_THRESHOLD
      ? t("fields.characterCount", { length, limit })
      : hint;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={visibleHint}
      error={error}
    >
      <View
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focusedBox,
          isInvalid && styles.invalidBox,
        ]}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? visibleHint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          // A multiline field grows, and the screen scrolls its caret into view.
          scrollEnabled={false}
          {...(secureTextEntry && {
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {trailing}
        {secureTextEntry && (
          <View style={styles.trailingButton}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(
                isRevealed ? "fields.hidePassword" : "fields.showPassword",
              )}
              color="textSecondary"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
