import { createFakeServer } from "../../fake-server/fake-server";
import { readJpegSize } from "../../fake-server/jpeg";
import { createFakeServices } from "../fake-services";

const DESTINATION = { root: "cache", path: "output" } as const;
const PDF_REQUEST = {
  html: "<p>Report</p>",
  destination: DESTINATION,
  pageMarginPt: 36,
};

function createServices() {
  return createFakeServices({ server: createFakeServer() });
}

async function pickAndResizeImage({ imagePicker, imageResizer }) {
  const { uris } = await imagePicker.pickImages({
    source: "camera",
    allowsMultiple: false,
  });
  return imageResizer.resizeImage({
    sourceUri: uris[0],
    destination: DESTINATION,
    maxEdgePx: 2048,
    qualityPercent: 80,
  });
}

test.each([
  ["shrinks a camera photo", "photo", { width: 1536, height: 2048 }],
  ["never enlarges", { width: 300, height: 200 }, { width: 300, height: 200 }],
] as const)("the resizer %s", async (_title, image, expectedSize) => {
  const services = createServices();
  services.imagePicker.enqueueSelection([image]);

  expect(await pickAndResizeImage(services)).toEqual(expectedSize);
  expect(readJpegSize(services.fileStorage.readFile(DESTINATION))).toEqual(
    expectedSize,
  );
});

test("the resizer rejects a corrupt source", async () => {
  const services = createServices();
  services.imagePicker.enqueueSelection(["corrupt"]);

  await expect(pickAndResizeImage(services)).rejects.toThrow("cannot decode");
});

test("a scripted PDF size applies to one call", async () => {
  const { pdfGenerator, fileStorage } = createServices();
  pdfGenerator.enqueueOutcome({ sizeBytes: 5000 });

  await pdfGenerator.generatePdf(PDF_REQUEST);
  expect(await fileStorage.getFileSizeBytes(DESTINATION)).toBe(5000);
  await pdfGenerator.generatePdf(PDF_REQUEST);
  expect(await fileStorage.getFileSizeBytes(DESTINATION)).toBe(13);
});

test("a draft keeps its attachment after the file is deleted", async () => {
  const { pdfGenerator, mailComposer, fileStorage } = createServices();
  await pdfGenerator.generatePdf(PDF_REQUEST);
  const attachment = { location: DESTINATION, mimeType: "application/pdf" };
  await mailComposer.composeMail({
    recipient: "",
    subject: "",
    body: "",
    attachment,
  });

  await fileStorage.deletePath(DESTINATION);

  expect(mailComposer.drafts[0].attachment.bytes.toString()).toBe(
    "<p>Report</p>",
  );
});
