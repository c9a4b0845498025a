import { screen } from "@testing-library/react-native";

import {
  buildCycle,
  buildPatient,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import {
  editSurgeryHistory,
  renderPatientList,
} from "../../account/__tests__/render-settings";
import { disconnectDevice } from "./form-steps";
import { recordRestartTexts } from "./record-launch";

test("an offline cold start never shows the empty state or Sign in", async () => {
  const { services } = await renderPatientList({
    prepareDevice: disconnectDevice,
  });

  const texts = await recordRestartTexts(services);

  expect(texts).toContain("Giulia Marchetti");
  expect(texts).not.toContain("No patients yet");
  expect(texts).not.toContain("Sign in");
});

describe("an offline restart with 2,000 sessions and 5 unsent edits", () => {
  async function renderRestartedPractice() {
    const patients = Array.from({ length: 5 }, () => buildPatient());
    const cycles = patients.map(({ id }) => buildCycle({ patientId: id }));
    const sessions = cycles.flatMap(({ id, patientId }) =>
      Array.from({ length: 400 }, () =>
        buildSession({ patientId, cycleId: id }),
      ),
    );
    const app = await renderSignedInApp({
      rows: { patients, cycles, sessions },
      prepareDevice: disconnectDevice,
    });
    for (const patient of patients) {
      await editSurgeryHistory({ ...app, patient }, "Appendectomy");
    }
    await app.restartApp();
    return { ...app, patients };
  }

  test("keeps every session", async () => {
    const { user, patients } = await renderRestartedPractice();

    for (const { id } of patients) {
      await openScreen("PatientDetail", { patientId: id });
      expect(screen.getByText(/400 sessions/)).toBeVisible();
      await user.goBack();
    }
  });

  test("sends every edit on reconnection", async () => {
    const { account, services, waitUntilSynced } =
      await renderRestartedPractice();

    await applyExternalChange(() => services.networkStatus.setOnline(true));
    await waitUntilSynced();

    expect(
      account.getRows().patients.map(({ history }) => history.surgery),
    ).toEqual(Array(5).fill("Appendectomy"));
  });
});
