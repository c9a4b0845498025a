import { screen } from "@testing-library/react-native";

import {
  buildListItem,
  buildProfile,
} from "../../../../dev/fakes/row-factories";
import { advanceTime } from "../../../../dev/testing/advance-time";
import {
  openScreen,
  renderSignedOutApp,
} from "../../../../dev/testing/render-app";
import { pressButton, submitSignIn } from "../../auth/__tests__/form-steps";
import { buildCycleRecords } from "./build-test-report";

const PAGE_ROW_COUNT = 1_000;
const PAGE_DELAY_MS = 2_000;
const SHEET_DELAY_MS = 500;

/** The patient has arrived with the first page. The session and the profile are on the second. */
async function emailReportBetweenPages() {
  const app = await renderSignedOutApp();
  const account = app.server.createAccount();
  const { patient, ...rows } = buildCycleRecords([
    { session: { notes: "Slept well" } },
  ]);
  account.seedRows({ patients: [patient] });
  account.seedRows({
    listItems: Array.from({ length: PAGE_ROW_COUNT }, () => buildListItem()),
  });
  account.seedRows({
    ...rows,
    profiles: [buildProfile({ id: account.user.id, name: "Elena Bellandi" })],
  });
  app.server.setFault({ type: "delay", delayMs: PAGE_DELAY_MS, path: "/sync" });

  await submitSignIn(app.user, account);
  await advanceTime(PAGE_DELAY_MS);
  await openScreen("PatientDetail", { patientId: patient.id });
  await pressButton(app.user, "Email report");
  await advanceTime(SHEET_DELAY_MS);
  return app;
}

test("no report is printed while the first sync is incomplete", async () => {
  const { services } = await emailReportBetweenPages();

  expect(services.pdfGenerator.requests).toEqual([]);
  expect(screen.getByText("1,000 of 1,004 records")).toBeOnTheScreen();
});

test("a waiting report opens with the rows of the last page", async () => {
  const { services } = await emailReportBetweenPages();

  await advanceTime(PAGE_DELAY_MS);

  expect(services.mailComposer.drafts[0].attachment.bytes.toString()).toMatch(
    /Elena Bellandi.*Slept well/s,
  );
});

test("a cancelled report does not start when the first sync ends", async () => {
  const { user, services } = await emailReportBetweenPages();

  await pressButton(user, "Cancel");
  await advanceTime(PAGE_DELAY_MS);

  expect(services.pdfGenerator.requests).toEqual([]);
});
