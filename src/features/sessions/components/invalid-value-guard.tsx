import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { joinDetails } from "../../../i18n/text";

export interface InvalidValueGuardHandle {
  /** Guards an `exit` that unmounts the field without navigating, such as a change of tab. */
  requestExit(exit: () => void): void;
}

interface InvalidValueGuardProps {
  readonly label: string;
  /** Undefined while the field's text is valid. */
  readonly error: string | undefined;
  readonly ref?: Ref<InvalidValueGuardHandle>;
}

/** Asks before leaving a measurement that was not saved because it is invalid. */
export function InvalidValueGuard({
  label,
  error,
  ref,
}: InvalidValueGuardProps): ReactNode {
  const { t } = useTranslation(["sessions", "common"]);
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ exit: () => void } | null>(null);

  function requestExit(exit: () => void): void {
    if (error === undefined) exit();
    else setRequest({ exit });
  }

  useImperativeHandle(ref, () => ({ requestExit }));
  usePreventRemove(error !== undefined, ({ data }) =>
    requestExit(() => navigation.dispatch(data.action)),
  );

  if (request === null) return null;
  return (
    <ConfirmationSheet
      title={t("invalidValue.title")}
      message={joinDetails([label, error])}
      confirmLabel={t("invalidValue.discard")}
      cancelLabel={t("common:discard.cancel")}
      isDestructive
      onConfirm={request.exit}
      onCancel={() => setRequest(null)}
    />
  );
}
