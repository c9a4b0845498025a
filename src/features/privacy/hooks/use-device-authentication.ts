import { useTranslation } from "react-i18next";

import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from "../../../core/services/device-services";
import { useServices } from "../../../core/services/services-context";
import { useVerification } from "../components/verification-provider";

type PromptPurpose = "enable" | "disable" | "unlock";

/** A successful prompt verifies the user. An error counts as an unsuccessful one. */
interface DeviceAuthentication {
  enableAuthentication(): ReturnType<
    DeviceAuthenticator["enableAuthentication"]
  >;
  authenticateOwner(purpose: PromptPurpose): Promise<AuthenticationResult>;
}

export function useDeviceAuthentication(): DeviceAuthentication {
  const { t } = useTranslation(["privacy", "common"]);
  const { deviceAuthenticator } = useServices();
  const { markVerified } = useVerification();

  function buildPrompt(purpose: PromptPurpose): AuthenticationPrompt {
    return {
      title: t(`lock.prompts.${purpose}`),
      cancelLabel: t("common:actions.cancel"),
    };
  }

  return {
    async enableAuthentication() {
      const result = await deviceAuthenticator
        .enableAuthentication(buildPrompt("enable"))
        .catch(() => "unavailable" as const);
      if (result === "enabled") markVerified();
      return result;
    },
    async authenticateOwner(purpose) {
      const result = await deviceAuthenticator
        .authenticateOwner(buildPrompt(purpose))
        .catch(() => "failed" as const);
      if (result === "authenticated") markVerified();
      return result;
    },
  };
}
