import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./empty-state";
import { useAnnouncement } from "./use-announcement";
import type { PressHandler } from "./use-async-press";

interface ErrorStateProps {
  readonly title?: string;
  readonly message?: string;
  readonly onRetry: PressHandler;
}

/** The default text describes a failed read of the device's storage. */
export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const visibleTitle = title ?? t("errors.readTitle");
  useAnnouncement(visibleTitle);

  return (
    <EmptyState
      icon={TriangleAlert}
      iconColor="danger"
      title={visibleTitle}
      message={message ?? t("errors.readMessage")}
      action={{ label: t("actions.retry"), icon: RotateCw, onPress: onRetry }}
    />
  );
}
