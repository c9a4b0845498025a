import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  applyExternalChange,
} from "../../../../dev/testing/advance-time";
import { openScreen } from "../../../../dev/testing/render-app";
import { extractImageData, extractText } from "./build-test-report";
import { renderReportApp } from "./render-report-app";

const PRINT_DURATION_MS = 5_000;

async function startSlowReport() {
  const app = await renderReportApp({ images: [{}] });
  app.services.pdfGenerator.enqueueOutcome({ delayMs: PRINT_DURATION_MS });
  await app.pressButton("Email report");
  return app;
}

function listSharedFiles({ fileStorage }) {
  return [...fileStorage.files.keys()].filter((uri) =>
    uri.includes("/shared/"),
  );
}

test("the composer opens with the patient's address and a subject", async () => {
  const { services, pressButton } = await renderReportApp();

  await pressButton("Email report");

  expect(services.mailComposer.drafts).toMatchObject([
    {
      recipient: "giulia@example.com",
      subject: "Postural re-education report: Giulia Marchetti",
    },
  ]);
});

test("iOS and Android get the same page margin", async () => {
  const { services, pressButton } = await renderReportApp();

  await pressButton("Email report");

  expect(services.pdfGenerator.requests).toMatchObject([
    { pageMarginPt: 40, html: expect.stringContaining("margin: 40pt;") },
  ]);
});

test("offline, the report has the images that are on the device", async () => {
  const { services, pressButton, readEmailedHtml } = await renderReportApp({
    images: [{}, {}],
  });
  await applyExternalChange(() => services.networkStatus.setOnline(false));

  await pressButton("Email report");

  expect(extractImageData(readEmailedHtml())).toHaveLength(2);
});

test("images that no screen has shown are downloaded first", async () => {
  const { pressButton, readEmailedHtml } = await renderReportApp({
    images: Array(12).fill({}),
  });

  await pressButton("Email report");

  expect(extractImageData(readEmailedHtml())).toHaveLength(12);
});

test("a double tap makes one report", async () => {
  const { user, services } = await renderReportApp();

  await user.pressTwice(screen.getByRole("button", { name: "Email report" }));

  expect(services.pdfGenerator.requests).toHaveLength(1);
  expect(services.mailComposer.drafts).toHaveLength(1);
});

test("Cancel does not appear under the second tap of a double tap", async () => {
  const { user, services } = await renderReportApp();
  services.pdfGenerator.enqueueOutcome({ delayMs: PRINT_DURATION_MS });

  await user.press(screen.getByRole("button", { name: "Email report" }));
  await advanceTime(300);

  expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
});

test("a note typed just before going back is in the report", async () => {
  const { user, patientId, sessionId, pressButton, readEmailedHtml } =
    await renderReportApp();
  await openScreen("SessionNotes", { patientId, sessionId });

  await user.type(screen.getByLabelText("Session notes"), "Slept well", {
    skipBlur: true,
  });
  await user.goBack();
  await pressButton("Email report");

  expect(extractText(readEmailedHtml())).toContain("Notes Slept well");
});

test("progress shows until the composer opens, and nothing says sent", async () => {
  const { services } = await startSlowReport();
  expect(
    screen.getByRole("progressbar", { name: "Laying out the pages" }),
  ).toBeOnTheScreen();

  await advanceTime(PRINT_DURATION_MS);

  expect(services.mailComposer.drafts).toHaveLength(1);
  expect(screen.queryByText(/Preparing the report|\bsent\b/i)).toBeNull();
});

test("Cancel opens no composer and leaves no file", async () => {
  const { services, pressButton } = await startSlowReport();

  await pressButton("Cancel");
  await advanceTime(PRINT_DURATION_MS);

  expect(services.mailComposer.drafts).toEqual([]);
  expect(listSharedFiles(services)).toEqual([]);
});

test("a new report can start while a cancelled one is still printing", async () => {
  const { services, pressButton } = await startSlowReport();
  await pressButton("Cancel");

  await pressButton("Email report");
  await advanceTime(PRINT_DURATION_MS);

  expect(services.mailComposer.drafts).toHaveLength(1);
});

test("a second report does not replace the file of the first", async () => {
  const { services, pressButton } = await renderReportApp();

  await pressButton("Email report");
  await pressButton("Email report");

  expect(listSharedFiles(services)).toHaveLength(2);
});

test("deleting the patient on another device cancels the report", async () => {
  const { account, services, patientId } = await startSlowReport();

  await applyExternalChange(() => account.deleteRow("patients", patientId));
  await screen.findByText("This patient was deleted");
  await advanceTime(PRINT_DURATION_MS);

  expect(services.mailComposer.drafts).toEqual([]);
});

test("a report that finishes in the background opens on return", async () => {
  const { services } = await startSlowReport();
  await applyExternalChange(() => services.appLifecycle.setState("background"));
  await advanceTime(PRINT_DURATION_MS);
  expect(services.mailComposer.drafts).toHaveLength(0);

  await applyExternalChange(() => services.appLifecycle.setState("foreground"));

  expect(services.mailComposer.drafts).toHaveLength(1);
});
