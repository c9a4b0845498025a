import { buildPatient } from "../../../../dev/fakes/row-factories";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import { fillFields } from "../../auth/__tests__/form-steps";

/** The account has one patient, Giulia Marchetti. */
export async function renderPatientList({ rows, ...options } = {}) {
  const patient = buildPatient();
  const app = await renderSignedInApp({
    ...options,
    rows: { patients: [patient], ...rows },
  });
  return { ...app, patient };
}

export async function renderSettings(options) {
  const app = await renderPatientList(options);
  await openScreen("Tabs", { screen: "Settings" });
  return app;
}

/** Queues one edit, and returns to the current screen. */
export async function editSurgeryHistory({ user, patient }, text) {
  await openScreen("MedicalHistory", { patientId: patient.id });
  await fillFields({ Surgery: text });
  await user.goBack();
}

export function getStoredText({ keyValueStorage }) {
  return [...keyValueStorage.values.values()].join();
}
