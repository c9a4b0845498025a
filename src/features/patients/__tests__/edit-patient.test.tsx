import { screen } from "@testing-library/react-native";

import { buildPatient } from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { openPatientCard } from "./open-patient";

test("the detail shows an edit after Save", async () => {
  const { user } = await openPatientCard();
  await user.paste(screen.getByLabelText("Precautions"), "Pacemaker");

  await user.press(getButton("Save"));

  expect(screen.getByText("Precaution: Pacemaker")).toBeOnTheScreen();
});

test("Save keeps a field that another device changed meanwhile", async () => {
  const patient = buildPatient();
  const { user, account, waitUntilSynced } = await openPatientCard(patient);
  await user.paste(screen.getByLabelText("Notes"), "Prefers mornings");
  await applyExternalChange(() =>
    account.seedRows({ patients: [{ ...patient, occupation: "Dentist" }] }),
  );

  await user.press(getButton("Save"));
  await waitUntilSynced();

  expect(account.getRows().patients).toMatchObject([
    { notes: "Prefers mornings", occupation: "Dentist" },
  ]);
});

test("an edit of a patient deleted elsewhere goes to review", async () => {
  const patient = buildPatient();
  const { user, account, waitUntilSynced } = await openPatientCard(patient);
  await user.paste(screen.getByLabelText("Notes"), "Prefers mornings");
  await applyExternalChange(() => account.deleteRow("patients", patient.id));
  await waitUntilSynced();

  await user.press(getButton("Save"));
  await user.press(getButton("Go back"));
  await user.press(getButton("Review"));

  expect(screen.getByText("Prefers mornings")).toBeOnTheScreen();
});

describe("the deletion sheet", () => {
  test.each([
    ["Delete patient", []],
    ["Archive instead", [{ archived: true }]],
    ["Cancel", [{ archived: false }]],
  ])("%j leaves the rows %j", async (choice, expectedRows) => {
    const { user, account, waitUntilSynced } = await openPatientCard();
    await user.press(getButton("Delete patient"));

    await user.press(getButton(choice));
    await waitUntilSynced();

    expect(account.getRows().patients).toMatchObject(expectedRows);
  });

  test("returns to the list without asking about unsaved text", async () => {
    const { user } = await openPatientCard();
    await user.paste(screen.getByLabelText("Notes"), "Wrong patient");

    await user.press(getButton("Delete patient"));
    await user.press(getButton("Delete patient"));

    expect(screen.getByText("No patients yet")).toBeOnTheScreen();
  });
});

describe("archiving", () => {
  test("can be undone", async () => {
    const { user } = await openPatientCard();
    await user.press(getButton(/Archive patient/));
    expect(screen.getByText("This patient is archived.")).toBeOnTheScreen();

    await user.press(getButton("Undo"));

    expect(
      screen.queryByText("This patient is archived."),
    ).not.toBeOnTheScreen();
  });

  test("keeps a card with unsaved text open", async () => {
    const { user } = await openPatientCard();
    await user.paste(screen.getByLabelText("Notes"), "Moved abroad");

    await user.press(getButton(/Archive patient/));

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Moved abroad");
  });
});
