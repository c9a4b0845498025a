import type { ReportOptions } from "../domain/report-options";

/** The props of a control that edits the report's options. */
export interface OptionsProps {
  readonly options: ReportOptions;
  readonly onChange: (options: ReportOptions) => void;
}
