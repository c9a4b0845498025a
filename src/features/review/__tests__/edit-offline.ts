import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  applyExternalChange,
} from "../../../../dev/testing/advance-time";
import type { renderSignedInApp } from "../../../../dev/testing/render-app";
import { createAppRuntime } from "../../../core/app-runtime";
import type { UserRuntime } from "../../../core/user-runtime";

type TestApp = Awaited<ReturnType<typeof renderSignedInApp>>;

/** Queues writes as an earlier offline launch would, and leaves the app open and offline. */
export async function editOffline(
  { services, restartApp }: TestApp,
  saveEdits: (runtime: UserRuntime) => Promise<unknown>,
) {
  screen.unmount();
  await advanceTime(0);
  services.networkStatus.setOnline(false);

  const runtime = createAppRuntime(services);
  await runtime.start();
  const userRuntime = runtime.getUserRuntime();
  if (userRuntime === null) throw new Error("the device is not signed in");
  await userRuntime.start();
  await saveEdits(userRuntime);
  runtime.stop();

  await restartApp();
}

export async function reconnectDevice({ services, waitUntilSynced }: TestApp) {
  await applyExternalChange(() => services.networkStatus.setOnline(true));
  await waitUntilSynced();
}

export async function importPhoto(
  { services }: TestApp,
  { imageActions }: UserRuntime,
  patientId: string,
) {
  const selection = await services.imagePicker.pickImages({
    source: "camera",
    allowsMultiple: false,
  });
  if (selection.status !== "picked")
    throw new Error(`selection.status must be picked, got ${selection.status}`);
  await imageActions.importImage({
    sourceUri: selection.uris[0],
    patientId,
    sessionId: null,
  });
}
