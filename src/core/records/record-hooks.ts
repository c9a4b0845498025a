import { useEffect, useMemo } from "react";
import { useStore, type StoreApi } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserRuntime } from "../runtime-context";
import type { SaveResult } from "../storage/persisted-store";
import type { LoadState } from "../user-runtime";
import { EMPTY_VALUES } from "./empty-values";
import type { PatientIndexEntry } from "./patient-index";
import type { RecordActions } from "./record-actions";
import { getPatientRecords } from "./record-set";
import type { RecordStore } from "./record-store";
import {
  ACCOUNT_SCOPE,
  type ListItem,
  type PatientRecords,
  type Profile,
  type Scope,
} from "./record-types";
import type { ScopeState } from "./record-views";

export type PatientLoadState = LoadState | { readonly status: "missing" };

export type PatientRecordsState =
  | Exclude<PatientLoadState, { status: "ready" }>
  | ({ readonly status: "ready" } & PatientRecords);

type SaveState =
  | { readonly status: "saving" | "saved" }
  | { readonly status: "failed"; retry(): Promise<SaveResult> };

function loadScope(records: RecordStore, scope: Scope): void {
  const store = records.getScopeStore(scope);
  if (store.getState().status === "failed")
    store.setState({ status: "loading" });
  records.loadScopes([scope]).catch(() => store.setState({ status: "failed" }));
}

/** Returns the store of `scope`, and loads the scope if needed. */
export function useScopeStore(scope: Scope): StoreApi<ScopeState> {
  const { records } = useUserRuntime();
  useEffect(() => {
    // A failed scope waits for Retry, or a component of the error state would load it in a loop.
    if (records.getScopeStore(scope).getState().status === "loading")
      loadScope(records, scope);
  }, [records, scope]);
  return records.getScopeStore(scope);
}

/** The other record hooks return empty values until this state is `ready`. */
export function useRecordsLoadState(): LoadState {
  return useStore(useUserRuntime().loadStore);
}

export function useRecordActions(): RecordActions {
  return useUserRuntime().recordActions;
}

/** Returns every patient, unordered. An unchanged entry keeps its identity. */
export function usePatientIndex(): readonly PatientIndexEntry[] {
  return useStore(useUserRuntime().records.indexStore);
}

/** Unlike `usePatientRecords`, does not re-render on edits. */
function usePatientLoadState(patientId: string): PatientLoadState {
  const { records } = useUserRuntime();
  const status = useStore(useScopeStore(patientId), (state) =>
    state.status === "ready" && state.view.patients.length === 0
      ? "missing"
      : state.status,
  );
  return useMemo(
    () =>
      status === "failed"
        ? { status, retry: () => loadScope(records, patientId) }
        : { status },
    [status, records, patientId],
  );
}

export function usePatientRecords(patientId: string): PatientRecordsState {
  const loadState = usePatientLoadState(patientId);
  const view = useStore(useScopeStore(patientId), (state) => state.view);
  return useMemo(() => {
    if (loadState.status !== "ready") return loadState;
    const patientRecords = getPatientRecords(view);
    return patientRecords
      ? { status: "ready", ...patientRecords }
      : { status: "missing" };
  }, [loadState, view]);
}

/**
 * Re-renders only when the result of `select` changes by shallow comparison,
 * so the result must not nest new objects. Undefined until the patient is ready.
 */
export function usePatientSelector<Selection>(
  patientId: string,
  select: (records: PatientRecords) => Selection,
): Selection | undefined {
  return useStore(
    useScopeStore(patientId),
    useShallow(({ view }) => {
      const patientRecords = getPatientRecords(view);
      return patientRecords ? select(patientRecords) : undefined;
    }),
  );
}

/** Returns every list item, unordered, including the archived and deleted ones. */
export function useListItems(): readonly ListItem[] {
  const store = useUserRuntime().records.getScopeStore(ACCOUNT_SCOPE);
  return useStore(store, ({ view }) => view["list-items"]);
}

/** For a callback that outlives its render. Causes no re-render. */
export function useGetListItems(): () => readonly ListItem[] {
  const { records } = useUserRuntime();
  return () => records.getView(ACCOUNT_SCOPE)["list-items"];
}

/** Every field is empty until the user has saved a profile. */
export function useProfile(): Profile {
  const { user, records } = useUserRuntime();
  const profile = useStore(
    records.getScopeStore(ACCOUNT_SCOPE),
    ({ view }) => view.profiles[0],
  );
  return useMemo(
    () => profile ?? { id: user.id, ...EMPTY_VALUES.profiles },
    [profile, user.id],
  );
}

/** Is `saved` only when every edit, including the text being typed, is durable. */
export function useSaveState(): SaveState {
  const { queue, pendingSaves, recordActions } = useUserRuntime();
  const status = useStore(queue.saveStatusStore);
  const isTyping = useStore(pendingSaves.store, (saves) => saves.length > 0);
  if (status === "failed")
    return { status, retry: recordActions.flushPendingSaves };
  return { status: isTyping ? "saving" : status };
}
