import type { IncorrectPosture } from "../../../../core/records/record-types";
import { lightColors as colors } from "../../../../theme/colors";
import {
  comparePhases,
  comparePostures,
  type MetricComparison,
  METRICS,
  type Outcome,
  POSTURE_CHANGES,
} from "../../../rebalancing/domain/compare-phases";
import { createComparisonFormatter } from "../../../rebalancing/domain/comparison-formatter";
import { groupPosturesByPosition } from "../../../rebalancing/domain/incorrect-postures";
import {
  hasPhase,
  PHASES,
  type SessionPhases,
} from "../../../rebalancing/domain/session-phases";
import { css, html, type Html } from "../html";
import { type Block, renderFieldGroup, renderNameList } from "../layout";
import type { ReportContext } from "../report-context";

const OUTCOME_ARROWS: Partial<Record<Outcome, string>> = {
  improved: "↑ ",
  worsened: "↓ ",
};

export function renderComparisonTable(
  phases: SessionPhases,
  { i18n, formatter }: ReportContext,
): Block {
  if (!PHASES.some((phase) => hasPhase(phases, phase))) return null;
  const t = i18n.getFixedT(null, "rebalancing");
  const { formatValue, formatChange, formatOutcome, formatJoints } =
    createComparisonFormatter(t, formatter);
  const comparisons = comparePhases(phases);

  function renderRow(comparison: MetricComparison): Html {
    const { metric, preValue, postValue, outcome } = comparison;
    return html`<tr>
      <th>${t(`metrics.${metric}`)}</th>
      <td class="numeric">${formatValue(metric, preValue)}</td>
      <td class="numeric">${formatValue(metric, postValue)}</td>
      <td class="change ${outcome}">
        <b>${OUTCOME_ARROWS[outcome]}${formatChange(comparison)}</b>
        <small>${formatOutcome(comparison)}</small>
      </td>
    </tr>`;
  }

  return html`<table class="ruled">
      <thead>
        <tr>
          <th>${t("title")}</th>
          ${PHASES.map((phase) => html`<th class="numeric phase">${t(`tabs.${phase}`)}</th>`)}
          <th class="change">${i18n.t("report:document.change")}</th>
        </tr>
      </thead>
      <tbody>
        ${METRICS.map((metric) => renderRow(comparisons[metric]))}
      </tbody>
    </table>
    <small class="joints">${formatJoints(phases)}</small>`;
}

/** Lists what changed when both phases recorded the test, and else the postures of the one that did. */
export function renderPostures(
  phases: SessionPhases,
  { i18n, listItems }: ReportContext,
): Block {
  const t = i18n.getFixedT(null, "rebalancing");
  const changes = comparePostures(phases);

  function renderEntries(
    label: string,
    entries: readonly IncorrectPosture[],
  ): Block {
    return renderFieldGroup(
      label,
      groupPosturesByPosition(listItems, entries).map(
        ({ position, postures }) =>
          renderNameList(
            postures.map(({ name }) => name),
            position.name,
          ),
      ),
    );
  }

  return renderFieldGroup(
    t("postures.title"),
    PHASES.every((phase) => phases[phase]?.incorrectPostureIds)
      ? POSTURE_CHANGES.map((change) =>
          renderEntries(t(`postureChanges.${change}`), changes[change]),
        )
      : PHASES.map((phase) =>
          renderEntries(
            t(`tabs.${phase}`),
            phases[phase]?.incorrectPostureIds ?? [],
          ),
        ),
  );
}

export const REBALANCING_STYLES = css`
  .phase {
    width: 12%;
  }
  .ruled .change {
    width: 39%;
    padding-left: 10px;
  }
  .change b {
    display: inline-block;
    min-width: 50px;
  }
  .change small {
    display: inline-block;
    max-width: 100%;
  }
  .improved b {
    color: ${colors.success};
  }
  .worsened b {
    color: ${colors.danger};
  }
  .joints {
    display: block;
    margin-top: -2px;
  }
`;
