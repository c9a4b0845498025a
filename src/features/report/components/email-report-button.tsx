import type { ReactNode } from "react";

import { FULL_REPORT_OPTIONS } from "../domain/report-options";
import { ReportButtons } from "./report-buttons";

interface EmailReportButtonProps {
  readonly patientId: string;
}

/** Emails the patient's full record with one tap. */
export function EmailReportButton({
  patientId,
}: EmailReportButtonProps): ReactNode {
  return (
    <ReportButtons
      patientId={patientId}
      options={FULL_REPORT_OPTIONS}
      channels={["mail"]}
    />
  );
}
