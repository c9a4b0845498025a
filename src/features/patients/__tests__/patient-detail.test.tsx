import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildPatient } from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { renderSignedInApp } from "../../../../dev/testing/render-app";
import { openPatientDetail } from "./open-patient";

test("the header shows age, birth date, sex and occupation", async () => {
  await openPatientDetail(
    buildPatient({ birthDate: "1982-06-12", sex: "F", occupation: "Dentist" }),
  );

  expect(
    screen.getByText("44 years · 12 Jun 1982 · Female · Dentist"),
  ).toBeOnTheScreen();
});

test.each([
  ["Call +39 055 555 0142", "tel:+390555550142"],
  ["Write to giulia@example.com", "mailto:giulia@example.com"],
])("%j opens %s", async (name, expectedUrl) => {
  const openUrl = jest
    .spyOn(Linking, "openURL")
    .mockResolvedValueOnce(undefined);
  const { user } = await openPatientDetail(
    buildPatient({ phone: "+39 055 555 0142", email: "giulia@example.com" }),
  );

  await user.press(getButton(name));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("a device that cannot call says so", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("no handler"));
  const { user } = await openPatientDetail(buildPatient({ phone: "555 0142" }));

  await user.press(getButton("Call 555 0142"));

  expect(screen.getByText("The call wasn’t started.")).toBeOnTheScreen();
});

test.each([
  [null, "Given on 3 Mar 2025"],
  ["2026-05-05", "Withdrawn on 5 May 2026"],
])("consent withdrawn on %j reads %j", async (withdrawnOn, expectedText) => {
  await openPatientDetail(
    buildPatient({ photoConsent: { givenOn: "2025-03-03", withdrawnOn } }),
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the consent card leads to the consent switches", async () => {
  const { user } = await openPatientDetail();

  await user.press(getButton(/^Consent/));

  expect(
    screen.getByRole("switch", { name: "Consent to records" }),
  ).toBeOnTheScreen();
});

test("long notes expand on request", async () => {
  const { user } = await openPatientDetail(
    buildPatient({ notes: "Runs daily. ".repeat(50) }),
  );
  expect(screen.getByText(/Runs daily/)).toHaveProp("numberOfLines", 4);

  await user.press(getButton("Show more"));

  expect(screen.getByText(/Runs daily/).props.numberOfLines).toBeUndefined();
});

test("the banner of an archived patient unarchives them", async () => {
  const { user } = await openPatientDetail(buildPatient({ archived: true }));

  await user.press(getButton("Unarchive"));
  await user.goBack();

  expect(screen.getByRole("radio", { name: "All 1" })).toBeOnTheScreen();
});

test("Customise report opens from the detail", async () => {
  const { user } = await openPatientDetail();

  await user.press(getButton(/Customise report/));

  expect(
    screen.getByRole("heading", { name: "Customise report" }),
  ).toBeOnTheScreen();
});

test("history typed just before going back survives a restart", async () => {
  const { user, restartApp } = await openPatientDetail();
  await user.press(getButton(/Medical history/));

  await user.type(screen.getByLabelText("Surgery"), "Hip, 2015", {
    skipBlur: true,
  });
  await user.goBack();
  await restartApp();
  await user.press(getButton(/Giulia Marchetti/));

  expect(getButton(/Medical history/)).toHaveTextContent(/Surgery.*Hip, 2015/);
});

test("Retry opens the patient after a failed read", async () => {
  const { user, services } = await renderSignedInApp({
    rows: { patients: [buildPatient()] },
  });
  services.keyValueStorage.setReadsFailing(true);
  await user.press(getButton(/Giulia Marchetti/));

  services.keyValueStorage.setReadsFailing(false);
  await user.press(getButton("Retry"));

  expect(
    screen.getByRole("heading", { name: "Giulia Marchetti" }),
  ).toBeOnTheScreen();
});

test("a patient deleted on another device gives way to an explanation", async () => {
  const patient = buildPatient();
  const { account, waitUntilSynced } = await openPatientDetail(patient);

  await applyExternalChange(() => account.deleteRow("patients", patient.id));
  await waitUntilSynced();

  expect(screen.getByText("This patient was deleted")).toBeOnTheScreen();
});
