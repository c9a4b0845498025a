import { screen } from "@testing-library/react-native";

import { buildPatient } from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import { openPatientCard } from "./open-patient";

const GIVEN = { givenOn: "2025-03-03", withdrawnOn: null };
const WITHDRAWN = { givenOn: "2025-03-03", withdrawnOn: "2026-05-05" };

async function openConsent(photoConsent) {
  const { user, account, waitUntilSynced } = await openPatientCard(
    buildPatient({ photoConsent }),
  );
  return {
    toggleSwitch: () =>
      user.press(screen.getByRole("switch", { name: "Consent to photos" })),
    async pickDate(date: string) {
      await user.press(getButton("Given on"));
      await user.paste(screen.getByLabelText("Picked date"), date);
      await user.press(getButton("Confirm date"));
    },
    async saveConsent() {
      await user.press(getButton("Save"));
      await waitUntilSynced();
      return account.getRows().patients[0].photoConsent;
    },
  };
}

test.each([null, WITHDRAWN])(
  "consent given after %j is dated today",
  async (savedConsent) => {
    const { toggleSwitch, saveConsent } = await openConsent(savedConsent);

    await toggleSwitch();

    expect(await saveConsent()).toEqual({
      givenOn: "2027-01-09",
      withdrawnOn: null,
    });
  },
);

test("a withdrawal keeps the date on which consent was given", async () => {
  const { toggleSwitch, saveConsent } = await openConsent(GIVEN);

  await toggleSwitch();

  expect(await saveConsent()).toEqual({
    givenOn: "2025-03-03",
    withdrawnOn: "2027-01-09",
  });
});

test.each([null, GIVEN, WITHDRAWN])(
  "switching twice leaves %j unchanged",
  async (savedConsent) => {
    const { toggleSwitch, saveConsent } = await openConsent(savedConsent);

    await toggleSwitch();
    await toggleSwitch();

    expect(await saveConsent()).toEqual(savedConsent);
  },
);

test("switching off and on keeps a date that is not saved yet", async () => {
  const { toggleSwitch, pickDate, saveConsent } = await openConsent(null);
  await toggleSwitch();
  await pickDate("2025-02-20");

  await toggleSwitch();
  await toggleSwitch();

  expect(await saveConsent()).toEqual({
    givenOn: "2025-02-20",
    withdrawnOn: null,
  });
});

test("a withdrawal keeps a date that was just corrected", async () => {
  const { toggleSwitch, pickDate, saveConsent } = await openConsent(GIVEN);
  await pickDate("2025-02-20");

  await toggleSwitch();

  expect(await saveConsent()).toEqual({
    givenOn: "2025-02-20",
    withdrawnOn: "2027-01-09",
  });
});
