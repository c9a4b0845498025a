import { act, renderHook } from "@testing-library/react-native";

import { buildImage } from "../../../dev/fakes/row-factories";
import { useAuth } from "../auth/auth-hooks";
import { useImageUri, useUploadState } from "../images/image-hooks";
import { usePreference } from "../preferences/use-preference";
import { usePatientRecords, usePatientSelector } from "../records/record-hooks";
import { useNeedsReview } from "../review/review-hooks";
import { RuntimeProvider } from "../runtime-provider";
import { useSyncStatus } from "../sync/sync-hooks";
import { applyAction, renderDeviceHook } from "./render-device-hook";
import { advanceTime, setUpDevice, setUpOfflineDevice } from "./test-practice";

test("RuntimeProvider starts on mount and leaves no timer after unmount", async () => {
  const { device } = await setUpDevice();
  device.runtime.stop();
  const wrapper = ({ children }) => (
    <RuntimeProvider services={device.services}>{children}</RuntimeProvider>
  );
  const { result, unmount } = renderHook(useAuth, { wrapper });

  await act(() => advanceTime());
  expect(result.current.status).toBe("signed-in");

  unmount();
  await advanceTime();
  expect(jest.getTimerCount()).toBe(0);
});

describe("usePatientRecords", () => {
  test("offers a retry after a failed read", async () => {
    const { device, patient } = await setUpOfflineDevice();
    await device.restart();
    device.services.keyValueStorage.setReadsFailing(true);
    const { result } = renderDeviceHook(device, () =>
      usePatientRecords(patient.id),
    );
    await act(() => advanceTime());
    device.services.keyValueStorage.setReadsFailing(false);

    await applyAction(result.current.retry);

    expect(result.current).toMatchObject({
      status: "ready",
      patient: { lastName: "Marchetti" },
    });
  });

  test("reports a patient who is deleted elsewhere as missing", async () => {
    const { device, account, patient } = await setUpDevice();
    const { result } = renderDeviceHook(device, () =>
      usePatientRecords(patient.id),
    );

    await applyAction(() => account.deleteRow("patients", patient.id));

    expect(result.current).toEqual({ status: "missing" });
  });
});

test("usePatientSelector does not re-render for an edit outside its selection", async () => {
  const { device, patient, preTarget } = await setUpDevice();
  const useDates = jest.fn(() =>
    usePatientSelector(patient.id, ({ sessions }) =>
      sessions.map(({ date }) => date),
    ),
  );
  renderDeviceHook(device, useDates);

  await applyAction(() => device.actions.updateRecord(preTarget, { nrs: 8 }));

  expect(useDates).toHaveBeenCalledTimes(1);
});

test("useImageUri loads an unavailable image after reconnection", async () => {
  const { device, account, patient } = await setUpDevice();
  const image = buildImage({ patientId: patient.id });
  account.seedRows({ images: [image] });
  await device.waitUntilIdle();
  device.goOffline();
  const { result } = renderDeviceHook(device, () =>
    useImageUri(image, "thumbnail"),
  );
  await act(() => advanceTime());
  expect(result.current.status).toBe("unavailable");

  await act(device.goOnline);

  expect(result.current.status).toBe("ready");
});

test("useUploadState goes from pending to uploaded", async () => {
  const { device } = await setUpOfflineDevice();
  const image = await device.importSessionImage();
  const { result } = renderDeviceHook(device, () => useUploadState(image.id));
  expect(result.current).toBe("pending");

  await act(device.goOnline);

  expect(result.current).toBe("uploaded");
});

test("useSyncStatus counts unsent edits and images", async () => {
  const { device } = await setUpOfflineDevice();
  await device.saveNotes("New note");
  await device.importSessionImage();

  const { result } = renderDeviceHook(device, useSyncStatus);

  expect(result.current).toMatchObject({
    isOnline: false,
    unsentEditCount: 1,
    unsentImageCount: 1,
  });
});

test("useNeedsReview covers the records under a patient", async () => {
  const { device, patient, preTarget } = await setUpDevice();
  const { result } = renderDeviceHook(device, () => useNeedsReview(patient.id));

  await applyAction(() => device.actions.updateRecord(preTarget, { nrs: 11 }));

  expect(result.current).toBe(true);
});

describe("usePreference", () => {
  async function savePreference(scope) {
    const { device } = await setUpDevice();
    const preference = { scope, key: "language", defaultValue: "en" };
    const renderPreference = () =>
      renderDeviceHook(device, () => usePreference(preference));
    const { result, unmount } = renderPreference();
    await applyAction(() => result.current[1]("it"));
    unmount();
    return { device, readValue: () => renderPreference().result.current[0] };
  }

  test("keeps a value through a restart", async () => {
    const { device, readValue } = await savePreference("user");

    await device.restart();

    expect(readValue()).toBe("it");
  });

  test.each([
    ["device", "it"],
    ["user", "en"],
  ])("a %s preference is %s after a sign-out", async (scope, expectedValue) => {
    const { device, readValue } = await savePreference(scope);

    await device.runtime.authActions.signOut();
    await device.signIn();

    expect(readValue()).toBe(expectedValue);
  });
});
