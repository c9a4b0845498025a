import { createContext, use } from "react";
import { useStore } from "zustand";

import type { AppRuntime } from "./app-runtime";
import type { UserRuntime } from "./user-runtime";

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (runtime === null) {
    throw new Error("useAppRuntime must be called inside RuntimeProvider");
  }
  return runtime;
}

export function useOptionalUserRuntime(): UserRuntime | null {
  const runtime = useAppRuntime();
  return useStore(runtime.authStore, runtime.getUserRuntime);
}

export function useUserRuntime(): UserRuntime {
  const userRuntime = useOptionalUserRuntime();
  if (userRuntime === null) {
    throw new Error("useUserRuntime must be called while a user is signed in");
  }
  return userRuntime;
}
