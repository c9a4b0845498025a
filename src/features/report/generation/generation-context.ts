import type { ImageActions } from "../../../core/images/image-actions";
import type { RecordActions } from "../../../core/records/record-actions";
import type { Services } from "../../../core/services/services";
import type { ReportInput } from "../domain/build-report-html";
import type { ReportProgress } from "./report-progress";

export interface ReportDependencies
  extends
    Pick<Services, "fileStorage" | "imageResizer" | "pdfGenerator" | "clock">,
    Pick<RecordActions, "readPatientRecords">,
    Pick<ImageActions, "loadImageUri">,
    Pick<ReportInput, "i18n" | "formatter" | "listItems" | "profile"> {}

export interface GenerationContext extends ReportDependencies {
  readonly signal: AbortSignal;
  onProgress(progress: ReportProgress): void;
}
