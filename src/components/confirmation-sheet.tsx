import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";
import type { Action } from "./text-button";
import type { PressHandler } from "./use-async-press";

interface ConfirmationSheetProps extends PropsWithChildren {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  /** A milder choice, offered between confirming and cancelling. */
  readonly alternative?: Action;
  /** The sheet stays open until its parent unmounts it. */
  readonly onConfirm: PressHandler;
  readonly onCancel: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  alternative,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={onConfirm}
        />
        {alternative && <Button {...alternative} variant="secondary" />}
        <Button
          label={cancelLabel ?? t("actions.cancel")}
          variant="secondary"
          onPress={onCancel}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
