import assert from "node:assert/strict";

import { buildRecordSet } from "../../src/core/records/cached-rows";
import type { Fault } from "../fake-server/transport/faults";
import { findMarkers } from "./edit-oracle";
import { fetchServerRows } from "./server-rows";
import { registerUser } from "./simulated-accounts";
import { pickItem, type StepContext } from "./step-context";

const MAX_STEP_OPERATION_COUNT = 16;
const HOUR_MS = 60 * 60_000;
const FAULTS: readonly Fault[] = [
  { type: "lost-response", requestCount: 1 },
  { type: "lost-response", requestCount: 3 },
  { type: "network-error", requestCount: 1 },
  { type: "network-error", method: "GET", requestCount: 3 },
  { type: "duplicate-request", requestCount: 2 },
  { type: "status", status: 500, requestCount: 1 },
  { type: "status", status: 401, requestCount: 1 },
];

export function runSomeOperations({
  device,
  choice,
}: StepContext): Promise<void> {
  let remainingCount = 1 + (choice % MAX_STEP_OPERATION_COUNT);
  return device.runUntil(() => remainingCount-- === 0, choice >> 4);
}

export async function syncNow({
  device,
}: Pick<StepContext, "device">): Promise<void> {
  void (await device.openApp()).sync.syncNow();
  await device.runUntilIdle();
}

export function goOffline({ device }: StepContext): void {
  device.services.networkStatus.setOnline(false);
}

export function goOnline({ device }: StepContext): void {
  device.services.networkStatus.setOnline(true);
}

export function fillDisk({ device }: StepContext): void {
  device.setDiskFull(true);
}

export function freeDisk({ device }: StepContext): void {
  device.setDiskFull(false);
}

/** Interrupts the device's work with another user, who must see and send nothing. */
export async function signInOtherUser({
  account,
  device,
  choice,
}: StepContext): Promise<void> {
  const otherAccount = {
    ...account,
    ...(await registerUser(account.transport)),
  };
  await device.runAsUser(
    otherAccount.credentials,
    choice,
    async ({ records, queue }) => {
      const { writes, uploads } = queue.store.getState();
      const items = [
        ...records.indexStore.getState(),
        ...records.reviewStore.getState(),
        ...writes,
        ...uploads,
        ...(await fetchServerRows(otherAccount)),
      ];
      assert.equal(items.length, 0, "records reached another user");
    },
  );
}

export function injectFault({ device, choice }: StepContext): void {
  device.services.apiTransport.setFault(pickItem(FAULTS, choice) ?? null);
}

export function replayRequest({ device, choice }: StepContext): Promise<void> {
  return device.replayRequest(choice);
}

export function restartApp({ device }: StepContext): void {
  device.restart();
}

export function scheduleRestart({ device, choice }: StepContext): void {
  device.scheduleRestart(1 + (choice % MAX_STEP_OPERATION_COUNT));
}

/** Shifts the device's clock by up to a day in either direction. */
export function shiftClock({ device, choice }: StepContext): void {
  device.setClockError(((choice % 49) - 24) * HOUR_MS);
}

export async function takeBackup({ account }: StepContext): Promise<void> {
  await account.backups?.takeBackup();
}

export async function restoreBackup({
  account,
  devices,
  oracle,
}: StepContext): Promise<void> {
  if (account.backups === null) return;
  // No device can put back a conflict that none has received.
  const storedTexts = devices.flatMap(({ services }) => [
    ...services.keyValueStorage.values.values(),
  ]);
  for (const conflict of buildRecordSet(await fetchServerRows(account))
    .conflicts) {
    if (storedTexts.some((text) => text.includes(conflict.id))) continue;
    oracle.releaseMarkers(findMarkers(conflict.discardedValues));
  }
  await account.backups.restoreBackup();
}
