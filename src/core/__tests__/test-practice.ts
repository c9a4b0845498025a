import { createFakeServer } from "../../../dev/fake-server/fake-server";
import { createFakeServices } from "../../../dev/fakes/fake-services";
import {
  buildCycle,
  buildPatient,
  buildSession,
} from "../../../dev/fakes/row-factories";
import { createAppRuntime } from "../app-runtime";

export function installFakeTimers() {
  jest.useFakeTimers({
    now: new Date("2027-01-09T10:00:00Z"),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
  });
}

/** Runs the timers due within `durationMs` and all the work that needs no timer. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** An account with one patient, one cycle and one session. */
export function createPractice({ pageSize = 1000 } = {}) {
  installFakeTimers();
  const server = createFakeServer({ pageSize });
  const account = server.createAccount();
  const patient = buildPatient({ notes: "Original note" });
  const cycle = buildCycle({ patientId: patient.id });
  const session = buildSession({ patientId: patient.id, cycleId: cycle.id });
  account.seedRows({
    patients: [patient],
    cycles: [cycle],
    sessions: [session],
  });
  const patientId = patient.id;

  return {
    server,
    account,
    credentials: { email: account.email, password: account.password },
    patient,
    cycle,
    session,
    patientTarget: { collection: "patients", id: patientId } as const,
    cycleTarget: { collection: "cycles", patientId, id: cycle.id } as const,
    sessionTarget: {
      collection: "sessions",
      patientId,
      id: session.id,
    } as const,
    preTarget: {
      collection: "rebalancing-records",
      patientId,
      sessionId: session.id,
      phase: "pre",
    } as const,
  };
}

export type Practice = ReturnType<typeof createPractice>;

/** A device that is running the app and is signed out. */
export async function launchDevice(practice: Practice) {
  const services = createFakeServices({ server: practice.server });
  let runtime = createAppRuntime(services);
  await runtime.start();

  const device = {
    services,
    get runtime() {
      return runtime;
    },
    get user() {
      const userRuntime = runtime.getUserRuntime();
      if (userRuntime === null) throw new Error("the device is signed out");
      return userRuntime;
    },
    get actions() {
      return device.user.recordActions;
    },
    getAuthState: () => runtime.authStore.getState(),
    getIndex: () => device.user.records.indexStore.getState(),
    getQueue: () => device.user.queue.store.getState(),
    getReviewItems: () => device.user.records.reviewStore.getState(),
    readRecords: () => device.actions.readPatientRecords(practice.patient.id),
    saveNotes: (notes: string) =>
      device.actions.updateRecord(practice.patientTarget, { notes }),
    listRequests: (firstIndex = 0) =>
      services.apiTransport.requests
        .slice(firstIndex)
        .map(({ method, path }) => `${method} ${path}`),
    async waitUntilIdle() {
      await advanceTime();
      await runtime.getUserRuntime()?.sync.waitUntilIdle();
      await advanceTime();
    },
    goOffline: () => services.networkStatus.setOnline(false),
    async goOnline() {
      services.networkStatus.setOnline(true);
      await device.waitUntilIdle();
    },
    async signIn(credentials = practice.credentials) {
      const result = await runtime.authActions.signIn(credentials);
      await advanceTime();
      return result;
    },
    async restart() {
      runtime.stop();
      await advanceTime();
      services.keyValueStorage.stopAfterWrites(null);
      runtime = createAppRuntime(services);
      await runtime.start();
      await advanceTime();
    },
    async pickImage(kind: "photo" | "corrupt" = "photo") {
      services.imagePicker.enqueueSelection([kind]);
      await services.imagePicker.pickImages({
        source: "gallery",
        allowsMultiple: false,
      });
      return [...services.imagePicker.temporaryFiles.keys()].at(-1) ?? "";
    },
    async importSessionImage(sessionId = practice.session.id) {
      const result = await device.user.imageActions.importImage({
        sourceUri: await device.pickImage(),
        patientId: practice.patient.id,
        sessionId,
      });
      if (result.status === "failed") throw new Error("the import failed");
      return result.image;
    },
  };
  return device;
}

/** A device that is signed in, has synced and has opened the practice's patient. */
export async function signInDevice(practice: Practice) {
  const device = await launchDevice(practice);
  await device.signIn();
  await device.readRecords();
  return device;
}

export async function setUpDevice() {
  const practice = createPractice();
  return { ...practice, device: await signInDevice(practice) };
}

export async function setUpOfflineDevice() {
  const setup = await setUpDevice();
  setup.device.goOffline();
  return setup;
}

export async function setUpSignedOutDevice() {
  const practice = createPractice();
  return { ...practice, device: await launchDevice(practice) };
}
