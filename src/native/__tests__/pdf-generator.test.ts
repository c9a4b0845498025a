import { generatePDF } from "react-native-html-to-pdf";

import { createPdfGenerator } from "../pdf-generator";
import { addFile, files, resetFileSystem } from "./mocks/file-system";
import { buildNativeError, PLATFORMS, setPlatform } from "./mocks/platform";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("./mocks/file-system"),
);
jest.mock("react-native-html-to-pdf", () => ({ generatePDF: jest.fn() }));
jest.useFakeTimers();

const convertHtml = jest.mocked(generatePDF);
const TEMPORARY_PATH = "/app data/tmp/7B1F.pdf";
const DESTINATION_PATH = "/app data/Caches/aplomb/reports/report.pdf";
const REQUEST = {
  html: "<p>Report</p>",
  destination: { root: "cache", path: "reports/report.pdf" },
  pageMarginPt: 36,
} as const;

beforeEach(() => {
  resetFileSystem();
  convertHtml.mockReset().mockImplementation(async ({ html }) => {
    addFile(TEMPORARY_PATH, html);
    return { filePath: TEMPORARY_PATH };
  });
});

afterEach(() => jest.clearAllTimers());

describe.each(PLATFORMS)("on %s", (platform) => {
  beforeEach(() => setPlatform(platform));

  test("prints on white A4 pages", async () => {
    await createPdfGenerator().generatePdf(REQUEST);

    expect(convertHtml).toHaveBeenCalledWith({
      html: "<p>Report</p>",
      width: 595,
      height: 842,
      padding: 36,
      bgColor: "#FFFFFF",
      shouldPrintBackgrounds: true,
    });
  });

  test("replaces an earlier report", async () => {
    addFile(DESTINATION_PATH, "earlier");

    expect(await createPdfGenerator().generatePdf(REQUEST)).toBe("generated");
    expect([...files]).toEqual([[DESTINATION_PATH, "<p>Report</p>"]]);
  });

  test("runs one conversion at a time", async () => {
    const generator = createPdfGenerator();
    convertHtml.mockReturnValueOnce(new Promise(() => {}));

    void generator.generatePdf(REQUEST);
    void generator.generatePdf(REQUEST);
    await jest.advanceTimersByTimeAsync(0);

    expect(convertHtml).toHaveBeenCalledTimes(1);
  });
});

test("times out when iOS never settles, then runs the next conversion", async () => {
  setPlatform("ios");
  const generator = createPdfGenerator();
  convertHtml.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.all([
    generator.generatePdf(REQUEST),
    generator.generatePdf(REQUEST),
  ]);
  await jest.advanceTimersByTimeAsync(45_000);

  expect(await results).toEqual(["timed-out", "generated"]);
});

test("fails when iOS resolves without having written the file", async () => {
  setPlatform("ios");
  convertHtml.mockResolvedValue({ filePath: TEMPORARY_PATH });

  expect(await createPdfGenerator().generatePdf(REQUEST)).toBe("failed");
});

test.each([
  ["PDF_CONVERSION_TIMEOUT", "timed-out"],
  ["PDF_WRITE_FAILED", "failed"],
])("maps the Android error %s to %s", async (code, expected) => {
  setPlatform("android");
  convertHtml.mockRejectedValue(buildNativeError(code));

  expect(await createPdfGenerator().generatePdf(REQUEST)).toBe(expected);
});
