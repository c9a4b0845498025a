import type {
  PatientRecords,
  Profile,
} from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import { formatFullName } from "../../patients/domain/patient-name";
import { html, type Html } from "./html";
import { LAYOUT_STYLES } from "./layout";
import { buildPageStyles } from "./page-styles";
import type { ReportContext } from "./report-context";
import { type ReportOptions, selectReportRecords } from "./report-options";
import { buildReportOutline, findProfilePhoto } from "./report-outline";
import { CHART_STYLES } from "./sections/charts";
import { CYCLE_STYLES, renderCycle } from "./sections/cycle";
import { GPR_STYLES } from "./sections/gpr";
import { HEADER_STYLES, renderHeader } from "./sections/header";
import { renderHistory, renderPatientNotes } from "./sections/history";
import { IMAGE_STYLES, renderPatientImages } from "./sections/images";
import { PATIENT_STYLES, renderPatient } from "./sections/patient";
import { REBALANCING_STYLES } from "./sections/rebalancing";
import { SESSION_STYLES } from "./sections/session";
import { renderSummary, SUMMARY_STYLES } from "./sections/summary";

// Both platforms print in a web view that runs scripts and has network access.
const CONTENT_SECURITY_POLICY = html`<meta
  http-equiv="Content-Security-Policy"
  content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"
/>`;

const SECTION_STYLES = [
  LAYOUT_STYLES,
  HEADER_STYLES,
  PATIENT_STYLES,
  SUMMARY_STYLES,
  CYCLE_STYLES,
  CHART_STYLES,
  SESSION_STYLES,
  REBALANCING_STYLES,
  GPR_STYLES,
  IMAGE_STYLES,
];

export interface ReportInput extends ReportContext {
  readonly records: PatientRecords;
  readonly profile: Profile;
  readonly options: ReportOptions;
}

/** Returns a self-contained A4 document. */
export function buildReportHtml({
  records,
  profile,
  options,
  ...context
}: ReportInput): Html {
  const { i18n, formatter, today } = context;
  const selection = selectReportRecords(records, options);
  const { patient } = selection;
  const { cycles, patientImages } = buildReportOutline(selection);
  const title = joinDetails([
    formatFullName(patient),
    i18n.t("report:document.title"),
    formatter.formatDate(today),
  ]);
  const styles = [buildPageStyles(title), SECTION_STYLES];

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        ${CONTENT_SECURITY_POLICY}
        <title>${title}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        ${[
          renderHeader(profile, context),
          renderPatient(patient, findProfilePhoto(selection), context),
          renderSummary(cycles, context),
          renderHistory(patient, context),
          renderPatientNotes(patient, context),
          cycles.map((cycle) => () => renderCycle(cycle, options, context)),
          renderPatientImages(patientImages, context),
        ]}
      </body>
    </html>`;
}
