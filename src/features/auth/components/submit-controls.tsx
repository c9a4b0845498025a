import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import type { AuthSubmission } from "../hooks/use-auth-submission";

interface FailureBannerProps {
  readonly submission: AuthSubmission;
}

export function FailureBanner({
  submission: { failure, submitForm },
}: FailureBannerProps): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const isUnreachable = failure === "unreachable";
  const retryAction = { label: t("common:actions.retry"), onPress: submitForm };

  if (failure === null) return null;
  return (
    <Banner
      tone="danger"
      icon={isUnreachable ? CloudOff : CircleAlert}
      message={t(`failures.${failure}`)}
      action={isUnreachable ? retryAction : undefined}
    />
  );
}

interface SubmitControlsProps extends FailureBannerProps {
  readonly label: string;
}

export function SubmitControls({
  label,
  submission,
}: SubmitControlsProps): ReactNode {
  return (
    <>
      <FailureBanner submission={submission} />
      <Button
        label={label}
        isLoading={submission.isPending}
        onPress={submission.submitForm}
      />
    </>
  );
}
