import CircleAlert from "lucide-react-native/icons/circle-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/banner";
import { ConfirmationSheet } from "../../../components/confirmation-sheet";
import { useAuthActions } from "../../../core/auth/auth-hooks";

interface KeptRecordsBannerProps {
  readonly email: string;
}

/** Offers removal, because an account that was deleted elsewhere can no longer sign in to sign out. */
export function KeptRecordsBanner({
  email,
}: KeptRecordsBannerProps): ReactNode {
  const { t } = useTranslation("auth");
  const { signOut } = useAuthActions();
  const [sheetStatus, setSheetStatus] = useState<"closed" | "open" | "failed">(
    "closed",
  );

  async function removeRecords(): Promise<void> {
    const { status } = await signOut();
    setSheetStatus(status === "failed" ? "failed" : "closed");
  }

  return (
    <>
      <Banner
        tone="primary"
        icon={ShieldCheck}
        message={t("signIn.recordsKept")}
        action={{
          label: t("removal.action"),
          onPress: () => setSheetStatus("open"),
        }}
      />
      {sheetStatus !== "closed" && (
        <ConfirmationSheet
          title={t("removal.title")}
          message={t("removal.message", { email })}
          confirmLabel={t("removal.confirm")}
          isDestructive
          onConfirm={removeRecords}
          onCancel={() => setSheetStatus("closed")}
        >
          {sheetStatus === "failed" && (
            <Banner
              tone="danger"
              icon={CircleAlert}
              message={t("removal.failed")}
            />
          )}
        </ConfirmationSheet>
      )}
    </>
  );
}
