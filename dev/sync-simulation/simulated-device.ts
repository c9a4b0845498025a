import type { InternalAxiosRequestConfig } from "axios";

import type { LoginRequest } from "../../src/core/api/generated/types.gen";
import { createAppRuntime } from "../../src/core/app-runtime";
import type { ApiTransport } from "../../src/core/services/network-services";
import type { UserRuntime } from "../../src/core/user-runtime";
import { createFakeServices, type FakeServices } from "../fakes/fake-services";
import { createOperationScheduler } from "./operation-scheduler";
import type { SimulatedAccount } from "./simulated-accounts";

/** More operations than this without becoming idle indicate a busy loop. */
const MAX_OPERATION_COUNT = 5_000;

/** The app's real data layer on fake services. It advances only when told to. */
export interface SimulatedDevice {
  readonly services: FakeServices;
  getRestartCount(): number;
  /** Runs operations until `condition` holds or none is waiting. */
  runUntil(condition: () => boolean, choice?: number): Promise<void>;
  runUntilIdle(): Promise<void>;
  /** Waits for the launch, and signs in if needed. */
  openApp(): Promise<UserRuntime>;
  /** Signs in with `otherCredentials`, syncs, calls `check` and signs out. `choice` orders the operations. */
  runAsUser(
    otherCredentials: LoginRequest,
    choice: number,
    check: (app: UserRuntime) => Promise<void>,
  ): Promise<void>;
  /** Kills the process, whatever it is doing, and launches it again. */
  restart(): void;
  /** Restarts in place of the `writeNumber`-th durable write from now. */
  scheduleRestart(writeNumber: number): void;
  setClockError(errorMs: number): void;
  setDiskFull(isFull: boolean): void;
  /** Restores the connection and the disk. */
  clearFaults(): void;
  /** Delivers a late copy of an earlier request to the server. */
  replayRequest(choice: number): Promise<void>;
  stop(): void;
}

export function createSimulatedDevice({
  transport,
  credentials,
  clock,
}: SimulatedAccount): SimulatedDevice {
  const sentWrites: InternalAxiosRequestConfig[] = [];
  const recordingTransport: ApiTransport = {
    ...transport,
    httpAdapter(config) {
      if (config.method !== "get" && config.headers.has("X-Device-Id"))
        sentWrites.push(config);
      return transport.httpAdapter(config);
    },
  };
  const services = createFakeServices({
    server: { createTransport: () => recordingTransport },
  });
  let clockErrorMs = 0;
  const runtimeServices = {
    ...services,
    clock: {
      getCurrentTime: () =>
        new Date(clock.getCurrentTime().getTime() + clockErrorMs),
    },
  };
  let scheduler = createOperationScheduler(runtimeServices, allowWrite);
  let runtime = createAppRuntime(scheduler.services);
  let restartCount = 0;
  let writesUntilRestart = Infinity;
  void runtime.start();

  function restart(): void {
    runtime.stop();
    scheduler = createOperationScheduler(runtimeServices, allowWrite);
    runtime = createAppRuntime(scheduler.services);
    restartCount += 1;
    void runtime.start();
  }

  function allowWrite(): boolean {
    writesUntilRestart -= 1;
    if (writesUntilRestart === 0) restart();
    return writesUntilRestart !== 0;
  }

  async function runUntil(condition: () => boolean, choice = 0): Promise<void> {
    for (let count = 0; count < MAX_OPERATION_COUNT; count += 1) {
      if (condition() || !(await scheduler.runOperation(choice))) return;
    }
    throw new Error(
      `device is not idle after ${MAX_OPERATION_COUNT} operations`,
    );
  }

  function setDiskFull(isFull: boolean): void {
    services.keyValueStorage.setWritesFailing(isFull);
    services.fileStorage.setDiskFull(isFull);
  }

  function clearFaults(): void {
    setDiskFull(false);
    services.apiTransport.setFault(null);
    services.networkStatus.setOnline(true);
  }

  function isReady(): boolean {
    return runtime.getUserRuntime()?.loadStore.getState().status === "ready";
  }

  async function openApp(): Promise<UserRuntime> {
    const initialRestartCount = restartCount;
    await runUntil(isReady);
    if (runtime.authStore.getState().status === "signed-out") {
      clearFaults();
      void runtime.authActions.signIn(credentials);
      await runUntil(isReady);
    }
    const userRuntime = runtime.getUserRuntime();
    if (userRuntime && isReady()) return userRuntime;
    if (restartCount > initialRestartCount) return openApp();
    throw new Error(
      `app did not open: auth status is ${runtime.authStore.getState().status}`,
    );
  }

  return {
    services,
    getRestartCount: () => restartCount,
    runUntil,
    runUntilIdle: () => runUntil(() => false),
    openApp,
    async runAsUser(otherCredentials, choice, check) {
      await openApp();
      writesUntilRestart = Infinity;
      clearFaults();
      void runtime.authActions.requireSignIn();
      void runtime.authActions.signIn(otherCredentials);
      await runUntil(() => false, choice);
      await check(await openApp());
      void runtime.authActions.signOut();
      await runUntil(() => false);
    },
    setDiskFull,
    clearFaults,
    restart,
    scheduleRestart(writeNumber) {
      writesUntilRestart = writeNumber;
    },
    setClockError(errorMs) {
      clockErrorMs = errorMs;
    },
    async replayRequest(choice) {
      const config = sentWrites[choice % sentWrites.length];
      if (config === undefined) return;
      await transport.httpAdapter({
        ...config,
        signal: undefined,
        validateStatus: null,
      });
    },
    stop: () => runtime.stop(),
  };
}
