import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  applyExternalChange,
} from "../../../../dev/testing/advance-time";
import { extractImageData } from "./build-test-report";
import { renderReportApp } from "./render-report-app";

async function emailReportWithOutcome(outcome, images = [{}, {}]) {
  const app = await renderReportApp({ images });
  app.services.pdfGenerator.enqueueOutcome(outcome);
  await app.pressButton("Email report");
  return app;
}

describe("with 2 of 3 images that cannot be downloaded", () => {
  async function emailReportWithMissingImages() {
    const app = await renderReportApp({
      images: [{}, {}, {}],
      isOnline: false,
    });
    const [first, second] = app.account.getRows().images;
    app.server.setFault({
      type: "status",
      status: 500,
      path: new RegExp(`${first.id}|${second.id}`),
    });
    await applyExternalChange(() => app.services.networkStatus.setOnline(true));
    await app.pressButton("Email report");
    return app;
  }

  test("the app says how many are missing before it prints", async () => {
    const { services } = await emailReportWithMissingImages();

    expect(screen.getByText("2 images are missing")).toBeOnTheScreen();
    expect(services.pdfGenerator.requests).toEqual([]);
  });

  test("continuing keeps the available image", async () => {
    const { pressButton, readEmailedHtml } =
      await emailReportWithMissingImages();

    await pressButton("Continue without them");

    expect(extractImageData(readEmailedHtml())).toHaveLength(1);
  });

  test("Retry includes them once the server responds", async () => {
    const { server, pressButton, readEmailedHtml } =
      await emailReportWithMissingImages();
    server.setFault(null);

    await pressButton("Retry");

    expect(extractImageData(readEmailedHtml())).toHaveLength(3);
  });
});

test("a download that gets no response can be skipped", async () => {
  const { server, services, pressButton, readEmailedHtml } =
    await renderReportApp({ images: [{}], isOnline: false });
  server.setFault({ type: "no-response", path: "/images" });
  await applyExternalChange(() => services.networkStatus.setOnline(true));
  await pressButton("Email report");
  await advanceTime(5_000);

  await pressButton("Continue without images");

  expect(extractImageData(readEmailedHtml())).toEqual([]);
});

test("an image that cannot be resized on a full disk is reported", async () => {
  const { services, pressButton } = await renderReportApp({ images: [{}] });
  services.fileStorage.setDiskFull(true);

  await pressButton("Email report");

  expect(screen.getByText(/^It couldn’t be added/)).toBeOnTheScreen();
});

test("a file of exactly 20 MB opens without a prompt", async () => {
  const { services } = await emailReportWithOutcome({ sizeBytes: 20_000_000 });

  expect(services.mailComposer.drafts).toHaveLength(1);
});

test("a file over 20 MB prompts with its size", async () => {
  const { services } = await emailReportWithOutcome({ sizeBytes: 20_100_000 });

  expect(screen.getByText(/it takes 20.1 MB/)).toBeOnTheScreen();
  expect(services.mailComposer.drafts).toHaveLength(0);
});

test.each([
  [{ sizeBytes: 20_000_001 }, "Drop the images", 0],
  [{ sizeBytes: 20_000_001 }, "Keep the images", 2],
  [{ result: "timed-out" }, "Continue without images", 0],
  [{ result: "failed" }, "Continue without images", 0],
  [{ result: "failed" }, "Retry", 2],
])("after %j, “%s” emails %i images", async (outcome, label, expectedCount) => {
  const { pressButton, readEmailedHtml } =
    await emailReportWithOutcome(outcome);

  await pressButton(label);

  expect(extractImageData(readEmailedHtml())).toHaveLength(expectedCount);
});

test("a failed report without images does not offer to drop them", async () => {
  await emailReportWithOutcome({ result: "failed" }, []);

  expect(screen.getByText("Couldn’t create the report")).toBeOnTheScreen();
  expect(screen.queryByText("Continue without images")).toBeNull();
});

test("without a mail account, the same file goes to the share sheet", async () => {
  const { services, pressButton } = await renderReportApp();
  services.mailComposer.setHasMailAccount(false);

  await pressButton("Email report");
  await pressButton("Share report");

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { mimeType: "application/pdf" },
  ]);
  expect(services.pdfGenerator.requests).toHaveLength(1);
});

test("a composer that fails to open is reported", async () => {
  const { services, pressButton } = await renderReportApp();
  jest
    .spyOn(services.mailComposer, "composeMail")
    .mockRejectedValue(new Error("composeMail failed"));

  await pressButton("Email report");

  expect(screen.getByText("Couldn’t open the mail app")).toBeOnTheScreen();
});

test("a share sheet that fails to open is reported", async () => {
  const { services, pressButton } = await renderReportApp({
    screenName: "CustomiseReport",
  });
  services.shareSheet.setFailing(true);

  await pressButton("Share report");

  expect(screen.getByText("Couldn’t share the report")).toBeOnTheScreen();
});
