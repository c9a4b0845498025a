import { screen, within } from "@testing-library/react-native";

import {
  buildCycle,
  buildImage,
  buildPatient,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { getButton } from "../../../../dev/testing/queries";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import type { SignedInOptions } from "../../../../dev/testing/signed-in-environment";
import type { TestUser } from "../../../../dev/testing/test-user";

export const patient = buildPatient({ firstName: "Ana", lastName: "Silva" });
export const patientId = patient.id;
export const cycle = buildCycle({ patientId });
export const session = buildSession({
  patientId,
  cycleId: cycle.id,
  date: "2027-01-05",
});

export function buildSessionImage(
  overrides: Parameters<typeof buildImage>[0] = {},
) {
  return buildImage({ patientId, sessionId: session.id, ...overrides });
}

/** Builds an image of the patient as a whole, added at local noon on `date`. */
export function buildDatedImage(
  date: string,
  overrides: Parameters<typeof buildImage>[0] = {},
) {
  const takenAt = new Date(`${date}T12:00`).toISOString();
  return buildImage({ patientId, takenAt, ...overrides });
}

/** Launches the app with Ana Silva, who has one session on 5 January 2027. */
export function renderWithPatient({ rows, ...options }: SignedInOptions = {}) {
  return renderSignedInApp({
    ...options,
    rows: {
      patients: [patient],
      cycles: [cycle],
      sessions: [session],
      ...rows,
    },
  });
}

export async function renderSession(options?: SignedInOptions) {
  const app = await renderWithPatient(options);
  await openScreen("Session", { patientId, sessionId: session.id });
  return app;
}

export function getRadio(groupName: string, name: string | RegExp) {
  return within(screen.getByLabelText(groupName)).getByRole("radio", { name });
}

export async function pressButtons(user: TestUser, ...names: string[]) {
  for (const name of names) await user.press(getButton(name));
}

export function queryThumbnails() {
  return screen.queryAllByRole("button", { name: /^Image of/ });
}
