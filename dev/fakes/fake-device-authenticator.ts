import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from "../../src/core/services/device-services";

/** An error makes the call reject. A promise keeps the prompt open until it settles. */
type PromptOutcome =
  AuthenticationResult | Error | Promise<AuthenticationResult>;

export interface FakeDeviceAuthenticator extends DeviceAuthenticator {
  readonly prompts: readonly AuthenticationPrompt[];
  isEnabled(): boolean;
  /** False simulates a device without biometrics or a passcode. */
  setAvailable(isAvailable: boolean): void;
  /** Applies to every later prompt. The default is `authenticated`. */
  setResult(outcome: PromptOutcome): void;
}

export function createFakeDeviceAuthenticator(): FakeDeviceAuthenticator {
  const prompts: AuthenticationPrompt[] = [];
  let promptOutcome: PromptOutcome = "authenticated";
  let canAuthenticate = true;
  let isEnabled = false;

  async function showPrompt(
    prompt: AuthenticationPrompt,
  ): Promise<AuthenticationResult> {
    if (!canAuthenticate) return "failed";
    prompts.push(prompt);
    if (promptOutcome instanceof Error) throw promptOutcome;
    return promptOutcome;
  }

  return {
    prompts,
    authenticateOwner: showPrompt,
    async enableAuthentication(prompt) {
      const result = await showPrompt(prompt);
      if (result === "failed") return "unavailable";
      if (result === "cancelled") return "cancelled";
      isEnabled = true;
      return "enabled";
    },
    async disableAuthentication() {
      isEnabled = false;
    },
    isEnabled: () => isEnabled,
    setAvailable(isAvailable) {
      canAuthenticate = isAvailable;
    },
    setResult(outcome) {
      promptOutcome = outcome;
    },
  };
}
