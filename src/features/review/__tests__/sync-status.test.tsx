import { screen } from "@testing-library/react-native";

import {
  buildConflict,
  buildPatient,
} from "../../../../dev/fakes/row-factories";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import { editOffline, importPhoto, reconnectDevice } from "./edit-offline";

const patient = buildPatient();
const target = { collection: "patients", id: patient.id } as const;

test("Settings leads to the time of the last sync", async () => {
  const { user } = await renderSignedInApp();

  await user.press(screen.getByRole("tab", { name: "Settings" }));
  await user.press(screen.getByRole("button", { name: /Sync status/ }));

  expect(screen.getByRole("heading", { name: "Up to date" })).toBeOnTheScreen();
  expect(screen.getByText("9 Jan 2027, 10:00")).toBeOnTheScreen();
});

test("unsent edits and images are counted separately", async () => {
  const app = await renderSignedInApp({ rows: { patients: [patient] } });
  await editOffline(app, async (runtime) => {
    await runtime.recordActions.updateRecord(target, { notes: "Runner" });
    await runtime.recordActions.updateRecord(target, { occupation: "Dentist" });
    await importPhoto(app, runtime, patient.id);
  });

  await openScreen("SyncStatus");

  expect(screen.root).toHaveTextContent(/Unsent edits2Unsent images1/);
});

test("a pending request is reported as Syncing", async () => {
  const { user, server } = await renderSignedInApp();
  await openScreen("SyncStatus");
  server.setFault({ type: "no-response" });

  await user.press(screen.getByRole("button", { name: "Sync now" }));

  expect(screen.getByRole("heading", { name: "Syncing" })).toBeOnTheScreen();
});

test("an upload that awaits its retry is reported as Waiting to sync", async () => {
  const app = await renderSignedInApp({ rows: { patients: [patient] } });
  await editOffline(app, (runtime) => importPhoto(app, runtime, patient.id));
  app.server.setFault({ type: "status", status: 500, path: "/images" });

  await reconnectDevice(app);
  await openScreen("SyncStatus");

  expect(
    screen.getByRole("heading", { name: "Waiting to sync" }),
  ).toBeOnTheScreen();
});

test("a failed sync is reported", async () => {
  const { user, server } = await renderSignedInApp();
  await openScreen("SyncStatus");
  server.setFault({ type: "status", status: 500 });

  await user.press(screen.getByRole("button", { name: "Sync now" }));

  expect(
    screen.getByRole("heading", { name: "Couldn’t sync" }),
  ).toBeOnTheScreen();
});

test("Sync now retries without waiting for the back-off", async () => {
  const { user, services } = await renderSignedInApp({
    prepareDevice: ({ apiTransport }) =>
      apiTransport.setFault({ type: "status", status: 500 }),
  });
  await openScreen("SyncStatus");
  services.apiTransport.setFault(null);

  await user.press(screen.getByRole("button", { name: "Sync now" }));

  expect(screen.getByRole("heading", { name: "Up to date" })).toBeOnTheScreen();
});

test("a device with changes to review says so and leads to them", async () => {
  const { user } = await renderSignedInApp({
    rows: {
      patients: [patient],
      conflicts: [buildConflict({ recordId: patient.id })],
    },
  });
  await openScreen("SyncStatus");
  expect(
    screen.getByRole("heading", { name: "Waiting for your review" }),
  ).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: /Changes to review/ }));

  expect(screen.getByText("Discarded note")).toBeOnTheScreen();
});
