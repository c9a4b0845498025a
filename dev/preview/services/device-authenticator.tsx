import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from "../../../src/core/services/device-services";
import { hasCondition } from "../device-conditions";
import { showSystemDialog } from "../system-dialog";

async function authenticateOwner({
  title,
  cancelLabel,
}: AuthenticationPrompt): Promise<AuthenticationResult> {
  if (hasCondition("authenticator-unavailable")) return "failed";
  const action = await showSystemDialog({
    title,
    actions: { authenticated: "Accept", failed: "Reject", cancel: cancelLabel },
    children: (
      <p>A phone asks for a face, a fingerprint or the passcode here.</p>
    ),
  });
  return action === "authenticated" || action === "failed"
    ? action
    : "cancelled";
}

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    authenticateOwner,
    async enableAuthentication(prompt) {
      if (hasCondition("authenticator-unavailable")) return "unavailable";
      const result = await authenticateOwner(prompt);
      return result === "authenticated" ? "enabled" : "cancelled";
    },
    // The preview stores no keychain entry that would need deleting.
    disableAuthentication: () => Promise.resolve(),
  };
}
