import type {
  GeneratePdfRequest,
  GeneratePdfResult,
  PdfGenerator,
} from "../../../src/core/services/document-services";
import { hasCondition, waitUntilDisabled } from "../device-conditions";
import { PREVIEW_ROUTES } from "../routes";
import type { BlobStore } from "./blob-store";

const OVERSIZE_PADDING_BYTES = 24_000_000;

/** Pads only a document with photos, so that dropping them has its real effect. */
function createPadding(html: string): string {
  const isOversized =
    hasCondition("pdf-oversized") && html.includes("data:image/jpeg");
  return isOversized ? " ".repeat(OVERSIZE_PADDING_BYTES) : "";
}

async function writePdf(
  blobStore: BlobStore,
  { html, destination }: GeneratePdfRequest,
): Promise<GeneratePdfResult> {
  await waitUntilDisabled("pdf-blocked");
  if (hasCondition("pdf-timeout")) return "timed-out";
  if (hasCondition("pdf-failure")) return "failed";

  const response = await fetch(PREVIEW_ROUTES.pdf, {
    method: "POST",
    headers: { "Content-Type": "text/html" },
    body: html,
  });
  if (!response.ok) return "failed";
  const pdf = new Blob([await response.blob(), createPadding(html)], {
    type: "application/pdf",
  });
  await blobStore.writeBlob(destination, pdf);
  return "generated";
}

export function createPdfGenerator(blobStore: BlobStore): PdfGenerator {
  return {
    async generatePdf(request) {
      try {
        return await navigator.locks.request("pdf", () =>
          writePdf(blobStore, request),
        );
      } catch (error) {
        console.error(error);
        return "failed";
      }
    },
  };
}
