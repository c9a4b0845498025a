import type { ComponentType } from "react";

import type { Unsubscribe } from "./network-services";

export interface Clock {
  getCurrentTime(): Date;
}

export type LifecycleState = "foreground" | "background";

export interface AppLifecycle {
  /** Reports changes only. The app starts in the foreground. */
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** Returns BCP 47 tags such as `pt-BR`, most preferred first. */
  getLanguageTags(): readonly string[];
}

export interface AuthenticationPrompt {
  readonly title: string;
  readonly cancelLabel: string;
}

export type AuthenticationResult = "authenticated" | "cancelled" | "failed";

/** Verifies the device's owner with biometrics or the device passcode. */
export interface DeviceAuthenticator {
  /** Resolves `unavailable` when the device cannot enforce authentication. */
  enableAuthentication(
    prompt: AuthenticationPrompt,
  ): Promise<"enabled" | "cancelled" | "unavailable">;
  disableAuthentication(): Promise<void>;
  authenticateOwner(
    prompt: AuthenticationPrompt,
  ): Promise<AuthenticationResult>;
}

/** Dates are `YYYY-MM-DD`. The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  readonly title: string;
  readonly value: string;
  readonly maximumDate?: string;
  readonly onConfirm: (date: string) => void;
  readonly onCancel: () => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;
