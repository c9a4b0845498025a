import { createRecordId } from "../../../core/records/record-ids";
import type { MailDraft } from "../../../core/services/document-services";
import { getSharedFileLocation } from "../../../core/storage/shared-files";
import { toCalendarDate } from "../../../i18n/calendar-date";
import { buildReportHtml, type ReportInput } from "../domain/build-report-html";
import { serializeHtml } from "../domain/html";
import { PAGE_MARGIN_PT } from "../domain/page-styles";
import {
  buildReportFileName,
  buildReportMessage,
} from "../domain/report-message";
import {
  type ReportOptions,
  selectReportRecords,
} from "../domain/report-options";
import type { GenerationContext } from "./generation-context";
import { joinChunks } from "./join-chunks";
import { loadReportImages, type MissingImages } from "./load-report-images";

export const MAX_REPORT_SIZE_MB = 20;
const BYTES_PER_MB = 1_000_000;

export interface ReportRequest {
  readonly patientId: string;
  readonly options: ReportOptions;
}

export type GenerationResult =
  | { readonly status: "generated"; readonly draft: MailDraft }
  | {
      readonly status: "oversized";
      readonly draft: MailDraft;
      readonly sizeMb: number;
    }
  | { readonly status: "failed" | "timed-out"; readonly hasImages: boolean }
  | { readonly status: "cancelled" }
  | MissingImages;

async function printReport(
  input: ReportInput,
  { pdfGenerator, fileStorage, signal }: GenerationContext,
): Promise<GenerationResult> {
  const { records, profile, today, i18n, imageUris } = input;
  const t = i18n.getFixedT(null, "report");
  const hasImages = imageUris.size > 0;
  const fileName = buildReportFileName(records.patient, today, t);
  // A directory of its own keeps this report from replacing one that a mail app has yet to read.
  const location = getSharedFileLocation(
    `reports/${createRecordId()}/${fileName}`,
  );

  const html = await joinChunks(serializeHtml(buildReportHtml(input)), signal);
  if (html === null) return { status: "cancelled" };
  const status = await pdfGenerator.generatePdf({
    html,
    destination: location,
    pageMarginPt: PAGE_MARGIN_PT,
  });
  if (signal.aborted) {
    await fileStorage.deletePath(location);
    return { status: "cancelled" };
  }
  if (status !== "generated") return { status, hasImages };

  const draft = {
    ...buildReportMessage(records.patient, profile, t),
    attachment: { location, mimeType: "application/pdf" },
  };
  const sizeMb = (await fileStorage.getFileSizeBytes(location)) / BYTES_PER_MB;
  return hasImages && sizeMb > MAX_REPORT_SIZE_MB
    ? { status: "oversized", draft, sizeMb }
    : { status, draft };
}

/** Writes the PDF and returns the email that carries it. Never rejects. */
export async function generateReport(
  { patientId, options }: ReportRequest,
  context: GenerationContext,
): Promise<GenerationResult> {
  const { i18n, formatter, listItems, profile, clock, signal } = context;
  try {
    const records = await context.readPatientRecords(patientId);
    // The screen itself explains a patient that was deleted on another device.
    if (records === null || signal.aborted) return { status: "cancelled" };

    const images = await loadReportImages(
      selectReportRecords(records, options).images,
      context,
    );
    if (images.status !== "loaded") return images;

    context.onProgress({ stage: "printing" });
    const today = toCalendarDate(clock.getCurrentTime());
    const content = { records, options, today, imageUris: images.uris };
    return await printReport(
      { ...content, i18n, formatter, listItems, profile },
      context,
    );
  } catch {
    // The device's storage or memory failed. The prompt for this status offers a retry.
    return { status: "failed", hasImages: options.sections.images };
  }
}
