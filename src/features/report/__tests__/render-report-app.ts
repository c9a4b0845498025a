import { screen } from "@testing-library/react-native";

import { advanceTime } from "../../../../dev/testing/advance-time";
import {
  openScreen,
  renderSignedInApp,
} from "../../../../dev/testing/render-app";
import type { SessionValues } from "../../rebalancing/__tests__/build-cycle-rows";
import { buildCycleRecords } from "./build-test-report";

/** Longer than the delay before the report's sheet opens. */
const PRESS_INTERVAL_MS = 500;

interface ReportAppOptions {
  screenName?: "PatientDetail" | "CustomiseReport";
  sessions?: SessionValues[];
  images?: Parameters<typeof buildCycleRecords>[1];
  isOnline?: boolean;
}

/** While online, the screen downloads the images that it shows. */
export async function renderReportApp({
  screenName = "PatientDetail",
  sessions = [{}],
  images,
  isOnline = true,
}: ReportAppOptions = {}) {
  const { patient, ...rows } = buildCycleRecords(sessions, images);
  const patientId = patient.id;
  const app = await renderSignedInApp({
    rows: { ...rows, patients: [{ ...patient, email: "giulia@example.com" }] },
    prepareDevice: ({ networkStatus }) => networkStatus.setOnline(isOnline),
  });
  await openScreen(screenName, { patientId });

  return {
    ...app,
    patientId,
    cycleId: rows.cycles[0].id,
    sessionId: rows.sessions[0].id,
    async pressButton(name: string | RegExp) {
      await app.user.press(screen.getByRole("button", { name }));
      await advanceTime(PRESS_INTERVAL_MS);
    },
    readEmailedHtml: () =>
      app.services.mailComposer.drafts.at(-1)!.attachment.bytes.toString(),
  };
}
