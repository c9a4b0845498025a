import { screen } from "@testing-library/react-native";

import { buildPatient } from "../../../../dev/fakes/row-factories";
import { advanceTime } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { startNewCard } from "./open-patient";

test("every field of the card reaches the server", async () => {
  const { user, account, waitUntilSynced } = await startNewCard();
  await user.type(screen.getByLabelText("Date of birth"), "01031984");
  await user.press(screen.getByRole("radio", { name: "Female" }));
  await user.paste(screen.getByLabelText("Occupation"), "Dentist ");
  await user.paste(screen.getByLabelText("Phone"), "+39 055 555 0142");
  await user.paste(screen.getByLabelText("Email"), " ana@example.com ");
  await user.paste(screen.getByLabelText("Precautions"), "Pacemaker");
  await user.paste(screen.getByLabelText("Notes"), "pain <left side> & hip");
  await user.press(screen.getByRole("switch", { name: "Consent to records" }));

  await user.press(getButton("Save"));
  await waitUntilSynced();

  expect(account.getRows().patients).toMatchObject([
    {
      firstName: "Ana",
      lastName: "Silva",
      birthDate: "1984-03-01",
      sex: "F",
      occupation: "Dentist",
      phone: "+39 055 555 0142",
      email: "ana@example.com",
      precautions: "Pacemaker",
      notes: "pain <left side> & hip",
      recordsConsent: { givenOn: "2027-01-09", withdrawnOn: null },
      photoConsent: null,
    },
  ]);
});

test("the patient detail replaces the saved card", async () => {
  const { user } = await startNewCard();

  await user.press(getButton("Save"));
  expect(screen.getByRole("heading", { name: "Ana Silva" })).toBeOnTheScreen();
  await user.goBack();

  expect(getButton(/Ana Silva/)).toBeOnTheScreen();
});

test("a double tap on Save creates one patient", async () => {
  const { user, account, waitUntilSynced } = await startNewCard();

  await user.pressTwice(getButton("Save"));
  await waitUntilSynced();

  expect(account.getRows().patients).toHaveLength(1);
});

test.each([
  [
    "Date of birth",
    "31/02/1990",
    "This date doesn’t exist. Check the day and the month.",
  ],
  ["Date of birth", "10/01/2027", "The date of birth can’t be in the future."],
  ["Date of birth", "01/03/84", "Enter the whole date, as DD/MM/YYYY."],
  ["Date of birth", "01/03/1084", "Enter a year from 1900 onwards."],
  ["Last name", "  ", "Fill in this field."],
  ["Last name", "a".repeat(61), "Use at most 60 characters."],
  ["Email", "ana@example", "Enter an email address, such as name@example.com."],
])("%s %j is refused and kept", async (label, text, expectedError) => {
  const { user } = await startNewCard();
  await user.paste(screen.getByLabelText(label), text);

  await user.press(getButton("Save"));

  expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  expect(screen.getByLabelText(label)).toHaveProp("value", text);
});

test.each([
  ["en-GB", "1 Mar 1984 · 42 years"],
  ["en-US", "Jan 3, 1984 · 43 years"],
])(
  "in %s a pasted 1/3/1984 is confirmed as %j",
  async (languageTag, expectedHint) => {
    const { user } = await startNewCard({
      prepareDevice: ({ deviceLocale }) =>
        deviceLocale.setLanguageTags([languageTag]),
    });

    await user.paste(screen.getByLabelText("Date of birth"), "1/3/1984");

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  },
);

test("going back asks before discarding typed text", async () => {
  const { user } = await startNewCard();

  await user.goBack();
  await user.press(getButton("Keep editing"));

  expect(screen.getByLabelText("First name")).toHaveDisplayValue("Ana");
});

test("leaving the card during a slow save keeps the patient list", async () => {
  const { user, services } = await startNewCard();
  jest
    .spyOn(services.keyValueStorage, "setMany")
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1_000)));
  await user.press(getButton("Save"));

  await user.goBack();
  await user.press(getButton("Discard changes"));
  await advanceTime(1_000);

  expect(screen.getByRole("tab", { name: "Patients" })).toBeOnTheScreen();
});

test("Save can be repeated after a failed storage write", async () => {
  const { user, services, restartApp } = await startNewCard();
  services.keyValueStorage.setWritesFailing(true);
  await user.press(getButton("Save"));
  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t save/);

  services.keyValueStorage.setWritesFailing(false);
  await user.press(getButton("Save"));
  await restartApp();

  expect(screen.getAllByText("Ana Silva")).toHaveLength(1);
});

test.each([
  ["Save anyway", 2],
  ["Keep editing", 1],
])(
  "%j on the duplicate warning leaves %i patients",
  async (choice, expectedCount) => {
    const patient = buildPatient({
      firstName: "ANA",
      lastName: "silva",
      birthDate: "1984-03-01",
    });
    const { user, account, waitUntilSynced } = await startNewCard({
      rows: { patients: [patient] },
    });
    await user.paste(screen.getByLabelText("Date of birth"), "01/03/1984");
    await user.press(getButton("Save"));

    await user.press(getButton(choice));
    await waitUntilSynced();

    expect(account.getRows().patients).toHaveLength(expectedCount);
  },
);
