import { lightColors as colors } from "../../../../theme/colors";
import { formatCycleTitle } from "../../../cycles/domain/cycle-title";
import { createProgressFormatter } from "../../../progress/domain/progress-formatter";
import type { ProgressSeries } from "../../../progress/domain/progress-series";
import { buildTrends } from "../../../progress/domain/progress-trends";
import { describeCycle } from "../describe-cycle";
import { css, html, type Html } from "../html";
import { type Block, renderTitledSection } from "../layout";
import type { ReportContext } from "../report-context";
import type { CycleOutline } from "../report-outline";

function renderTrends(
  series: ProgressSeries,
  { i18n, formatter }: ReportContext,
): Html[] {
  const t = i18n.getFixedT(null, "progress");
  const { formatValue } = createProgressFormatter(t, formatter);

  return buildTrends(series).map(({ lineName, firstValue, lastValue }) => {
    const values = [firstValue, lastValue]
      .filter((value) => value !== null)
      .map((value) => formatValue(series.metric, value));
    const curve = lineName === "secondCobbDeg" ? t(`lines.${lineName}`) : null;
    return html`<div class="trend">
      <p>${values.join(" → ")}</p>
      <small>${t(`titles.${series.metric}`)}</small>
      <small>${curve ?? series.joint}</small>
    </div>`;
  });
}

function renderCycleSummary(
  { cycle, sessions, progressSeries }: CycleOutline,
  context: ReportContext,
): Html {
  const { i18n, formatter, listItems } = context;
  const t = i18n.getFixedT(null, "cycles");
  const lastDate = sessions.at(-1)?.session.date;
  const lastSession =
    lastDate &&
    i18n.t("report:document.lastSession", {
      date: formatter.formatDate(lastDate),
    });

  return html`<div class="summary unbroken">
    <table>
      <tr>
        <th>
          <h3>${formatCycleTitle(cycle, listItems)}</h3>
          <small>${describeCycle(cycle, sessions.length, t, formatter)}</small>
          <small>${lastSession}</small>
        </th>
        <td>
          ${progressSeries.map((series) => renderTrends(series, context))}
        </td>
      </tr>
    </table>
  </div>`;
}

/** Lists each cycle with its first and latest measurements, and explains the terms to a reader outside GPR. */
export function renderSummary(
  cycles: readonly CycleOutline[],
  context: ReportContext,
): Block {
  const t = context.i18n.getFixedT(null, "report");
  const hasMeasurements = cycles.some(
    ({ progressSeries }) => progressSeries.length > 0,
  );

  return renderTitledSection(t("document.summary"), [
    ...cycles.map((cycle) => renderCycleSummary(cycle, context)),
    hasMeasurements
      ? html`<small class="summary-legend">${t("document.legend")}</small>`
      : null,
  ]);
}

export const SUMMARY_STYLES = css`
  .summary {
    padding: 4px 0;
    border-bottom: 1px solid ${colors.border};
  }
  .summary th {
    width: 33%;
    padding: 4px 10px 4px 0;
  }
  .summary small {
    display: block;
  }
  .trend {
    display: inline-block;
    width: 33.3%;
    padding: 3px 6px 3px 0;
    vertical-align: top;
  }
  .trend p {
    color: ${colors.primary};
    font-size: 16px;
    font-weight: 700;
    line-height: 1.15;
  }
  .summary-legend {
    display: block;
    margin-top: 6px;
    font-size: 9px;
  }
`;
