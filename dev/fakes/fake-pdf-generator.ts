import type {
  GeneratePdfRequest,
  GeneratePdfResult,
  PdfGenerator,
} from "../../src/core/services/document-services";
import type { FakeFileStorage } from "./fake-file-storage";

interface PdfOutcome {
  /** A promise keeps the call pending until it settles. */
  readonly result?: GeneratePdfResult | Promise<GeneratePdfResult>;
  /** Pads or truncates the file. */
  readonly sizeBytes?: number;
  readonly delayMs?: number;
}

export interface FakePdfGenerator extends PdfGenerator {
  readonly requests: readonly GeneratePdfRequest[];
  /** Scripts the next unscripted `generatePdf` call, which otherwise succeeds at once. */
  enqueueOutcome(outcome: PdfOutcome): void;
}

/** Writes the HTML itself as the file's content, so that a test can read an attachment. */
export function createFakePdfGenerator(
  fileStorage: FakeFileStorage,
): FakePdfGenerator {
  const requests: GeneratePdfRequest[] = [];
  const outcomes: PdfOutcome[] = [];
  let previousCall: Promise<unknown> = Promise.resolve();

  async function writePdf(
    { html, destination }: GeneratePdfRequest,
    { result = "generated", sizeBytes, delayMs }: PdfOutcome,
  ): Promise<GeneratePdfResult> {
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if ((await result) !== "generated") return result;
    const bytes = Buffer.alloc(sizeBytes ?? Buffer.byteLength(html), " ");
    bytes.write(html);
    try {
      fileStorage.writeFile(destination, bytes);
      return "generated";
    } catch {
      // `generatePdf` reports a full disk as a result, not as a rejection.
      return "failed";
    }
  }

  return {
    requests,
    generatePdf(request) {
      requests.push(request);
      const outcome = outcomes.shift() ?? {};
      const call = previousCall.then(() => writePdf(request, outcome));
      previousCall = call;
      return call;
    },
    enqueueOutcome(outcome) {
      outcomes.push(outcome);
    },
  };
}
