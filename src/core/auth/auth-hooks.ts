import { useStore } from "zustand";

import type { User } from "../api/generated/types.gen";
import { useAppRuntime, useUserRuntime } from "../runtime-context";
import type { UserRuntime } from "../user-runtime";
import type { AuthActions } from "./auth-actions";
import type { AuthState } from "./auth-store";

export function useAuth(): AuthState {
  return useStore(useAppRuntime().authStore);
}

export function useAuthActions(): AuthActions {
  return useAppRuntime().authActions;
}

export function useUser(): User {
  return useUserRuntime().user;
}

export function useExportDownload(): UserRuntime["downloadExport"] {
  return useUserRuntime().downloadExport;
}
