import type { FileLocation } from "./storage-services";

export interface GeneratePdfRequest {
  readonly html: string;
  readonly destination: FileLocation;
  /** Must equal the `@page` margin in `html`: iOS reads this value, Android the CSS. */
  readonly pageMarginPt: number;
}

export type GeneratePdfResult = "generated" | "timed-out" | "failed";

export interface PdfGenerator {
  /** Prints `html` on A4 pages. Concurrent calls run one after another. */
  generatePdf(request: GeneratePdfRequest): Promise<GeneratePdfResult>;
}

export interface SharedFile {
  /** Must be under `cache`, the only root that Android shares from. */
  readonly location: FileLocation;
  readonly mimeType: string;
}

export interface MailDraft {
  readonly recipient: string;
  readonly subject: string;
  readonly body: string;
  readonly attachment: SharedFile;
}

export interface MailComposer {
  /** The platforms do not report whether the user sent or cancelled the draft. */
  composeMail(draft: MailDraft): Promise<"opened" | "no-mail-account">;
}

export interface ShareSheet {
  /** Resolves also when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
