import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../theme/tokens";
import { Icon } from "./icon";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export interface FieldProps {
  readonly label: string;
  /** For a control under a heading that already names it. `label` stays its accessible name. */
  readonly isLabelHidden?: boolean;
  readonly hint?: string;
  readonly error?: string;
}

/** Lays out a label above a control, and its error and hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon icon={CircleAlert} color="danger" size={sizes.iconSmall} />
          <Text
            role="alert"
            variant="caption"
            color="danger"
            style={styles.errorText}
          >
            {error}
          </Text>
        </View>
      ) : null}
      {hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  errorText: { flex: 1 },
});
