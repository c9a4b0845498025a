import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { TextField } from "./text-field";
import { useInputStyles } from "./use-input-styles";

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useInputStyles();

  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.subtleBox}
      trailing={
        value !== "" && (
          <View style={styles.trailingButton}>
            <IconButton
              icon={X}
              label={t("fields.clearSearch")}
              color="textSecondary"
              onPress={() => onChangeText("")}
            />
          </View>
        )
      }
    />
  );
}
