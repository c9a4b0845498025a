import { screen } from "@testing-library/react-native";

import { buildCycle, buildPatient } from "../../../../dev/fakes/row-factories";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import { editOffline, importPhoto, reconnectDevice } from "./edit-offline";

const patient = buildPatient({ notes: "Prefers mornings" });
const cycle = buildCycle({ patientId: patient.id });
const rows = { patients: [patient], cycles: [cycle] };
const target = { collection: "patients", id: patient.id } as const;

function getButton(name: string) {
  return screen.getByRole("button", { name });
}

describe("an edit that the server refuses", () => {
  async function renderRefusedEdit() {
    const app = await renderSignedInApp({ rows });
    await editOffline(app, ({ recordActions }) =>
      recordActions.updateRecord(target, { notes: "Prefers evenings" }),
    );
    app.server.setFault({
      type: "status",
      status: 422,
      detail: "value_error",
      method: "PUT",
      requestCount: 1,
    });
    await reconnectDevice(app);
    await openScreen("Review");
    return app;
  }

  test("shows its content and not the server's text", async () => {
    await renderRefusedEdit();

    expect(screen.getByText("Giulia Marchetti")).toBeOnTheScreen();
    expect(screen.getByText("Prefers evenings")).toBeOnTheScreen();
    expect(screen.queryByText(/value_error/)).toBeNull();
  });

  test("can be sent again", async () => {
    const { user, account, waitUntilSynced } = await renderRefusedEdit();

    await user.press(getButton("Send again"));
    await waitUntilSynced();

    expect(account.getRows().patients).toMatchObject([
      { notes: "Prefers evenings" },
    ]);
  });

  test("is sent once it is corrected on its own form", async () => {
    const { user, account, waitUntilSynced } = await renderRefusedEdit();

    await user.press(getButton("Correct it"));
    await user.paste(screen.getByLabelText("Notes"), "Prefers Fridays");
    await user.press(getButton("Save"));
    await waitUntilSynced();

    expect(account.getRows().patients).toMatchObject([
      { notes: "Prefers Fridays" },
    ]);
  });

  test("stays when its discard is cancelled", async () => {
    const { user } = await renderRefusedEdit();

    await user.press(getButton("Discard"));
    await user.press(getButton("Cancel"));

    expect(screen.getByText("Prefers evenings")).toBeOnTheScreen();
  });

  test("is discarded after a confirmation", async () => {
    const { user } = await renderRefusedEdit();

    await user.press(getButton("Discard"));
    await user.press(getButton("Discard change"));

    expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
  });
});

describe("a patient deleted on another device", () => {
  test("stays deleted, and a session added offline is shown for review", async () => {
    const app = await renderSignedInApp({
      rows,
      prepareDevice: ({ networkStatus }) => networkStatus.setOnline(false),
    });
    app.account.deleteRow("patients", patient.id);
    await openScreen("CycleDetail", {
      patientId: patient.id,
      cycleId: cycle.id,
    });
    await app.user.press(getButton("Add session"));

    await reconnectDevice(app);
    await openScreen("Review");

    expect(app.account.getRows()).toMatchObject({ patients: [], sessions: [] });
    expect(screen.getByText("Giulia Marchetti")).toBeOnTheScreen();
    expect(screen.getByText("Session of 9 Jan 2027")).toBeOnTheScreen();
    expect(screen.getByText("Record deleted")).toBeOnTheScreen();
  });

  test("leaves a photo taken offline visible, with no way to send it", async () => {
    const app = await renderSignedInApp({ rows });
    await editOffline(app, (runtime) => importPhoto(app, runtime, patient.id));
    app.account.deleteRow("patients", patient.id);

    await reconnectDevice(app);
    await openScreen("Review");

    expect(screen.getByRole("img", { name: "Image" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send again" })).toBeNull();
  });
});

test("an upload that the server refuses can be sent again", async () => {
  const app = await renderSignedInApp({ rows });
  await editOffline(app, (runtime) => importPhoto(app, runtime, patient.id));
  app.server.setFault({
    type: "status",
    status: 413,
    path: "/images",
    requestCount: 1,
  });
  await reconnectDevice(app);
  await openScreen("Review");
  expect(screen.getByText("Not uploaded")).toBeOnTheScreen();

  await app.user.press(getButton("Send again"));
  await app.waitUntilSynced();

  expect(app.account.getRows().images).toHaveLength(1);
});

describe("a deletion that another device's edit overtook", () => {
  async function renderRefusedDeletion() {
    const app = await renderSignedInApp({ rows });
    await editOffline(app, ({ recordActions }) =>
      recordActions.deleteRecord(target),
    );
    app.account.seedRows({ cycles: [buildCycle({ patientId: patient.id })] });
    await reconnectDevice(app);
    await openScreen("Review");
    return app;
  }

  test("can be confirmed again", async () => {
    const { user, account, waitUntilSynced } = await renderRefusedDeletion();

    await user.press(getButton("Delete anyway"));
    await user.press(getButton("Delete"));
    await waitUntilSynced();

    expect(account.getRows().patients).toEqual([]);
  });

  test("can be withdrawn", async () => {
    const { user, account, waitUntilSynced } = await renderRefusedDeletion();

    await user.press(getButton("Keep it"));
    await waitUntilSynced();

    expect(account.getRows().patients).toHaveLength(1);
    expect(screen.getByText("Nothing to review")).toBeOnTheScreen();
  });
});
