import type { Session } from "../../../../core/records/record-types";
import { MISSING_VALUE } from "../../../../i18n/formatter";
import { joinDetails } from "../../../../i18n/text";
import { COUNT_STEPS, MARK_STEPS } from "../../../gpr/domain/assessment-steps";
import { getFamilyName } from "../../../gpr/domain/family-names";
import {
  buildFamilyRows,
  type FamilyRow,
} from "../../../gpr/domain/family-rows";
import { getTreatmentPostureNames } from "../../../gpr/domain/treatment-postures";
import type { SessionPhases } from "../../../rebalancing/domain/session-phases";
import { css, html, type Html } from "../html";
import { type Block, renderTextField } from "../layout";
import type { ReportContext } from "../report-context";

const MARK_SYMBOL = "●";

function hasValue(row: FamilyRow): boolean {
  return [...MARK_STEPS, ...COUNT_STEPS].some(({ rowField }) => row[rowField]);
}

export function renderFamilyTable(
  session: Session,
  { pre }: SessionPhases,
  { i18n, formatter, listItems }: ReportContext,
): Block {
  const rows = buildFamilyRows(
    session,
    pre?.incorrectPostureIds ?? null,
    listItems,
  );
  if (!rows.some(hasValue)) return null;
  const t = i18n.getFixedT(null, "gpr");
  const stepHeadings = [...MARK_STEPS, ...COUNT_STEPS].map(
    ({ step }) =>
      html`<th class="numeric step ${step}">${t(`shortSteps.${step}`)}</th>`,
  );

  function renderRow(row: FamilyRow): Html {
    const values = [
      ...MARK_STEPS.map(({ rowField }) =>
        row[rowField] ? MARK_SYMBOL : MISSING_VALUE,
      ),
      ...COUNT_STEPS.map(({ rowField }) =>
        formatter.formatDecimal(row[rowField]),
      ),
    ];
    return html`<tr>
      <th>${getFamilyName(row.familyId, t)}</th>
      ${values.map((value) => html`<td class="numeric">${value}</td>`)}
    </tr>`;
  }

  return html`<table class="ruled">
    <thead>
      <tr>
        <th>${t("families.title")}</th>
        ${stepHeadings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function renderGprFields(
  { gprOverview, treatmentPostureIds, homeExercises }: Session,
  { i18n }: ReportContext,
): Block[] {
  const t = i18n.getFixedT(null, "gpr");
  const postureNames = getTreatmentPostureNames(treatmentPostureIds, t);
  return [
    renderTextField(t("title"), gprOverview),
    renderTextField(t("treatmentPostures.title"), joinDetails(postureNames)),
    renderTextField(t("homeExercises.label"), homeExercises),
  ];
}

export const GPR_STYLES = css`
  .step {
    width: 12%;
  }
  .step.interview {
    width: 16%;
  }
`;
