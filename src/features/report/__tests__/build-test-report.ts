import {
  buildImage,
  buildPatient,
  buildProfile,
} from "../../../../dev/fakes/row-factories";
import type { PatientRecords } from "../../../core/records/record-types";
import { createI18n } from "../../../i18n/create-i18n";
import { createFormatter } from "../../../i18n/formatter";
import {
  buildCycleRows,
  type SessionValues,
} from "../../rebalancing/__tests__/build-cycle-rows";
import { buildReportHtml, type ReportInput } from "../domain/build-report-html";
import { serializeHtml } from "../domain/html";
import { FULL_REPORT_OPTIONS } from "../domain/report-options";

const i18n = createI18n("en");

export function buildRecords(overrides: Partial<PatientRecords> = {}) {
  return {
    patient: buildPatient(),
    cycles: [],
    sessions: [],
    rebalancingRecords: [],
    images: [],
    ...overrides,
  };
}

/** The images belong to the first session. */
export function buildCycleRecords(
  sessionValues: SessionValues[],
  imageValues: Parameters<typeof buildImage>[0][] = [],
) {
  const { patientId, rows } = buildCycleRows(sessionValues);
  const { patients, ...otherRows } = rows;
  const images = imageValues.map((values) =>
    buildImage({ patientId, sessionId: rows.sessions[0].id, ...values }),
  );
  return { ...otherRows, patient: patients[0], images };
}

export function buildTestReport(
  records: PatientRecords,
  overrides: Partial<ReportInput> = {},
) {
  const template = buildReportHtml({
    records,
    profile: buildProfile(),
    options: FULL_REPORT_OPTIONS,
    i18n,
    formatter: createFormatter("en-GB", i18n.t),
    listItems: [],
    today: "2027-01-09",
    imageUris: new Map(
      records.images.map(({ id }) => [id, `data:image/jpeg;base64,${id}`]),
    ),
    ...overrides,
  });
  return [...serializeHtml(template)].join("");
}

/** Returns the body without tags, with single spaces. Entities stay encoded. */
export function extractText(reportHtml: string) {
  return reportHtml
    .slice(reportHtml.indexOf("<body>"))
    .replace(/(<[^>]+>|\s)+/g, " ")
    .trim();
}

export function extractImageData(reportHtml: string) {
  return [...reportHtml.matchAll(/src="data:image\/jpeg;base64,([^"]+)"/g)].map(
    ([, imageData]) => imageData,
  );
}

export function buildReportText(
  ...parameters: Parameters<typeof buildTestReport>
) {
  return extractText(buildTestReport(...parameters));
}
