import { screen } from "@testing-library/react-native";

import { extractImageData } from "./build-test-report";
import { renderReportApp } from "./render-report-app";

async function openCustomiseReport() {
  const app = await renderReportApp({
    sessions: [
      { session: { notes: "Slept well", homeExercises: "Breathing" } },
    ],
    images: [{ view: "front" }, { view: "back", sessionId: null }],
  });
  await app.pressButton(/^Customise report/);
  return app;
}

function getCheckbox(name: RegExp) {
  return screen.getByRole("checkbox", { name });
}

test("by default, the shared report equals the one-tap report", async () => {
  const { user, services, pressButton, readEmailedHtml } =
    await openCustomiseReport();

  await pressButton("Share report");
  await user.goBack();
  await pressButton("Email report");

  expect(services.shareSheet.sharedFiles[0].bytes.toString()).toBe(
    readEmailedHtml(),
  );
});

test("a section that is switched off is not in the emailed report", async () => {
  const { user, pressButton, readEmailedHtml } = await openCustomiseReport();

  await user.press(screen.getByRole("switch", { name: "Notes" }));
  await pressButton("Email report");

  expect(readEmailedHtml()).toContain("Breathing");
  expect(readEmailedHtml()).not.toContain("Slept well");
});

test("the selection still applies after dropping the images", async () => {
  const { user, services, pressButton, readEmailedHtml } =
    await openCustomiseReport();
  services.pdfGenerator.enqueueOutcome({ result: "timed-out" });

  await user.press(screen.getByRole("switch", { name: "Notes" }));
  await pressButton("Email report");
  await pressButton("Continue without images");

  expect(readEmailedHtml()).not.toContain("Slept well");
});

test("an unchecked image is not in the report", async () => {
  const { user, pressButton, readEmailedHtml } = await openCustomiseReport();

  await user.press(getCheckbox(/Front/));
  await pressButton("Email report");

  expect(getCheckbox(/Front/)).not.toBeChecked();
  expect(extractImageData(readEmailedHtml())).toHaveLength(1);
});

test("Deselect all unchecks every image", async () => {
  const { pressButton } = await openCustomiseReport();

  await pressButton("Deselect all images");

  expect(screen.getByText("0 of 2 selected")).toBeVisible();
});

test("unchecking a cycle removes its images from the grid", async () => {
  const { user } = await openCustomiseReport();

  await user.press(getCheckbox(/1 session/));

  expect(screen.queryByRole("checkbox", { name: /Front/ })).toBeNull();
  expect(getCheckbox(/Back/)).toBeChecked();
});

test("without a profile, the screen offers to add one", async () => {
  await openCustomiseReport();

  expect(
    screen.getByRole("button", { name: /^Add your name and practice/ }),
  ).toBeVisible();
});
