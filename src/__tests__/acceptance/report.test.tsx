import { readJpegSize } from "../../../dev/fake-server/jpeg";
import { extractImageData } from "../../features/report/__tests__/build-test-report";
import { renderReportApp } from "../../features/report/__tests__/render-report-app";

test("AC11: Email report opens the composer with a PDF that holds the patient's 3 images", async () => {
  const { services, pressButton, readEmailedHtml } = await renderReportApp({
    images: [{}, {}, { sessionId: null, width: 2048, height: 1024 }],
  });

  await pressButton("Email report");

  const [{ attachment }] = services.mailComposer.drafts;
  expect(attachment.mimeType).toBe("application/pdf");
  expect(attachment.location.path).toMatch(
    /\/report-giulia-marchetti-2027-01-09\.pdf$/,
  );
  const imageSizes = extractImageData(readEmailedHtml()).map((imageData) =>
    readJpegSize(Buffer.from(imageData, "base64")),
  );
  expect(imageSizes).toEqual([
    { width: 600, height: 800 },
    { width: 600, height: 800 },
    { width: 800, height: 400 },
  ]);
});
