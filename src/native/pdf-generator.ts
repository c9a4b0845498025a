import { generatePDF } from "react-native-html-to-pdf";

import type {
  GeneratePdfRequest,
  GeneratePdfResult,
  PdfGenerator,
} from "../core/services/document-services";
import { createTaskQueue } from "../core/storage/task-queue";
import { moveTemporaryFile } from "./file-operations";
import { hasErrorCode } from "./native-error";

const A4_WIDTH_PT = 595;
const A4_HEIGHT_PT = 842;
// The iOS default is beige.
const PAPER_COLOR = "#FFFFFF";

// iOS never settles when its web view fails. Android rejects after 30 seconds.
const TIMEOUT_MS = 45_000;
const ANDROID_TIMEOUT_CODE = "PDF_CONVERSION_TIMEOUT";

/** Resolves with the path of a temporary file, or with null after `TIMEOUT_MS`. */
function printHtml({
  html,
  pageMarginPt,
}: GeneratePdfRequest): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), TIMEOUT_MS);
    // `fileName` is omitted because Android logs it, and `directory` because it selects external storage.
    generatePDF({
      html,
      width: A4_WIDTH_PT,
      height: A4_HEIGHT_PT,
      padding: pageMarginPt,
      bgColor: PAPER_COLOR,
      shouldPrintBackgrounds: true,
    })
      .finally(() => clearTimeout(timer))
      .then(({ filePath }) => resolve(filePath), reject);
  });
}

async function generatePdf(
  request: GeneratePdfRequest,
): Promise<GeneratePdfResult> {
  try {
    const temporaryPath = await printHtml(request);
    if (temporaryPath === null) return "timed-out";
    await moveTemporaryFile(temporaryPath, request.destination);
    return "generated";
  } catch (error) {
    return hasErrorCode(error, ANDROID_TIMEOUT_CODE) ? "timed-out" : "failed";
  }
}

export function createPdfGenerator(): PdfGenerator {
  // The library has one web view and one pending promise.
  const enqueueTask = createTaskQueue();
  return { generatePdf: (request) => enqueueTask(() => generatePdf(request)) };
}
