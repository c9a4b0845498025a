import { screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildListItem,
  buildPatient,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import type { SignedInOptions } from "../../../../dev/testing/signed-in-environment";

const patient = buildPatient();
const lumbar = buildListItem({ name: "Lumbar", order: 0 });
const pelvis = buildListItem({ name: "Pelvis", order: 1 });
const archivedArea = buildListItem({ name: "Jaw", order: 2, archived: true });
const cycle = buildCycle({
  patientId: patient.id,
  startDate: "2026-12-01",
  bodyAreaIds: [archivedArea.id],
});

async function openPatient(rows: SignedInOptions["rows"] = {}) {
  const app = await renderSignedInApp({
    rows: {
      patients: [patient],
      listItems: [lumbar, pelvis, archivedArea],
      ...rows,
    },
  });
  await openScreen("PatientDetail", { patientId: patient.id });
  return app;
}

describe("a new cycle", () => {
  async function openNewCycle() {
    const app = await openPatient();
    await app.user.press(getButton("Add cycle"));
    return app;
  }

  test("every field reaches the server", async () => {
    const { user, account, waitUntilSynced } = await openNewCycle();
    await user.press(getButton("Start date"));
    await user.paste(screen.getByLabelText("Picked date"), "2026-11-21");
    await user.press(getButton("Confirm date"));
    await user.press(screen.getByRole("checkbox", { name: "Lumbar" }));
    await user.press(screen.getByRole("checkbox", { name: "Pelvis" }));
    await user.paste(
      screen.getByLabelText("Cycle medical history"),
      "Pain on bending",
    );
    await user.press(screen.getByRole("radio", { name: "Closed" }));

    await user.press(getButton("Save"));
    await waitUntilSynced();

    expect(account.getRows().cycles).toMatchObject([
      {
        startDate: "2026-11-21",
        bodyAreaIds: [lumbar.id, pelvis.id],
        historyText: "Pain on bending",
        status: "closed",
      },
    ]);
  });

  test("a double tap on Save creates one cycle", async () => {
    const { user } = await openNewCycle();
    await user.press(screen.getByRole("checkbox", { name: "Lumbar" }));

    await user.pressTwice(getButton("Save"));

    expect(screen.getAllByRole("button", { name: /Lumbar/ })).toHaveLength(1);
  });

  test("a body area is required", async () => {
    const { user } = await openNewCycle();

    await user.press(getButton("Save"));

    expect(screen.getByRole("alert")).toHaveTextContent("Choose at least one.");
  });

  test("an archived body area is not offered", async () => {
    await openNewCycle();

    expect(screen.getAllByRole("checkbox")).toHaveLength(2);
    expect(screen.queryByText("Jaw")).not.toBeOnTheScreen();
  });

  test("going back asks before discarding a choice", async () => {
    const { user } = await openNewCycle();
    await user.press(screen.getByRole("checkbox", { name: "Lumbar" }));

    await user.goBack();

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
});

test("Start session without an open cycle leads through the form into today's session", async () => {
  const { user } = await openPatient();
  await user.press(getButton("Start session"));
  await user.press(screen.getByRole("checkbox", { name: "Lumbar" }));

  await user.press(getButton("Save and start session"));
  expect(getButton(/Retractions local exam/)).toBeOnTheScreen();
  await user.goBack();

  expect(screen.getByText("Since 9 Jan 2027 · 1 session")).toBeOnTheScreen();
});

describe("an existing cycle", () => {
  async function openExistingCycle() {
    const session = buildSession({
      patientId: patient.id,
      cycleId: cycle.id,
      date: "2026-12-05",
    });
    const app = await openPatient({ cycles: [cycle], sessions: [session] });
    await app.user.press(getButton(/Jaw/));
    await app.user.press(getButton("Edit"));
    return app;
  }

  test("its archived body area stays selected", async () => {
    await openExistingCycle();

    expect(screen.getByRole("checkbox", { name: "Jaw" })).toBeChecked();
  });

  test("its start date cannot follow its first session", async () => {
    const { user } = await openExistingCycle();

    await user.press(getButton("Start date"));
    await user.paste(screen.getByLabelText("Picked date"), "2026-12-20");
    await user.press(getButton("Confirm date"));

    expect(getButton("Start date")).toHaveTextContent("5 Dec 2026");
  });

  test("it can be closed", async () => {
    const { user } = await openExistingCycle();

    await user.press(screen.getByRole("radio", { name: "Closed" }));
    await user.press(getButton("Save"));
    await user.goBack();

    expect(getButton(/Jaw/)).toHaveTextContent(/Closed/);
  });

  test("the deletion sheet counts its sessions", async () => {
    const { user } = await openExistingCycle();

    await user.press(getButton("Delete cycle"));

    expect(screen.getByText(/^Its 1 session /)).toBeOnTheScreen();
  });

  test("deleting it returns to the patient", async () => {
    const { user } = await openExistingCycle();

    await user.press(getButton("Delete cycle"));
    await user.press(getButton("Delete cycle"));

    expect(screen.getByText("No cycles yet")).toBeOnTheScreen();
  });
});
