import { screen } from "@testing-library/react-native";

import { buildPatient } from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import type { SignedInOptions } from "../../../../dev/testing/signed-in-environment";

export async function openPatientDetail(patient = buildPatient()) {
  const app = await renderSignedInApp({ rows: { patients: [patient] } });
  await openScreen("PatientDetail", { patientId: patient.id });
  return app;
}

export async function openPatientCard(patient = buildPatient()) {
  const app = await openPatientDetail(patient);
  await app.user.press(getButton("Edit"));
  return app;
}

/** Opens a new card and enters the name Ana Silva. */
export async function startNewCard(options?: SignedInOptions) {
  const app = await renderSignedInApp(options);
  await openScreen("PatientForm", {});
  await app.user.paste(screen.getByLabelText("First name"), "Ana");
  await app.user.paste(screen.getByLabelText("Last name"), "Silva");
  return app;
}
