import { screen } from "@testing-library/react-native";

import { buildCycle, buildPatient } from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import { editOffline, reconnectDevice } from "./edit-offline";

const patient = buildPatient({ notes: "Prefers mornings" });
const cycle = buildCycle({ patientId: patient.id });
const rows = { patients: [patient], cycles: [cycle] };
const target = { collection: "patients", id: patient.id } as const;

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

describe("an edit older than the stored record", () => {
  async function renderOutdatedEdit() {
    const app = await renderSignedInApp({ rows });
    await editOffline(app, ({ recordActions }) =>
      recordActions.updateRecord(target, { notes: "Prefers evenings" }),
    );
    app.account.seedRows({
      patients: [{ ...patient, updatedAt: "2027-01-11T10:00:00.000Z" }],
    });
    const changes = app.account.getRows();
    const lastWriteAt = changes.patients[0].serverUpdatedAt;
    app.server.setFault({
      type: "status",
      status: 409,
      detail: {
        message: "stale",
        changeSet: { changes, deletions: [], lastWriteAt },
      },
      method: "PUT",
      requestCount: 1,
    });
    await reconnectDevice(app);
    await openScreen("Review");
    return app;
  }

  test("shows its cause and its content", async () => {
    await renderOutdatedEdit();

    expect(screen.getByText("Newer version exists")).toBeOnTheScreen();
    expect(screen.getByText("Prefers evenings")).toBeOnTheScreen();
  });

  test("replaces the stored value when it is sent again", async () => {
    const { user, account, waitUntilSynced } = await renderOutdatedEdit();

    await user.press(getButton("Send again"));
    await waitUntilSynced();

    expect(account.getRows().patients).toMatchObject([
      { notes: "Prefers evenings" },
    ]);
  });
});

test("a patient deleted on another device stays deleted, and a session added offline is shown for review", async () => {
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

describe("a deletion refused because of another device's edit", () => {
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
