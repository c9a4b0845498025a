import { formatCycleTitle } from "../../../cycles/domain/cycle-title";
import { describeCycle } from "../describe-cycle";
import { css, html } from "../html";
import { type Block, renderSection, renderTextField } from "../layout";
import type { ReportContext } from "../report-context";
import type { ReportOptions } from "../report-options";
import type { CycleOutline } from "../report-outline";
import { renderCharts } from "./charts";
import { renderSession } from "./session";

/** A cycle without history or sessions appears in the summary alone. */
export function renderCycle(
  { cycle, sessions, progressSeries }: CycleOutline,
  { sections }: ReportOptions,
  context: ReportContext,
): Block {
  const { i18n, formatter, listItems } = context;
  const t = i18n.getFixedT(null, "cycles");
  const title = formatCycleTitle(cycle, listItems);
  const heading = html`<div class="section-title cycle-title">
    <h2>${i18n.t("report:document.cycle", { title })}</h2>
    <small>${describeCycle(cycle, sessions.length, t, formatter)}</small>
  </div>`;

  return renderSection(heading, [
    renderTextField(t("form.history"), cycle.historyText),
    ...(sections.charts ? renderCharts(progressSeries, context) : []),
    ...sessions.map(
      (session) => html`${() => renderSession(session, context)}`,
    ),
  ]);
}

export const CYCLE_STYLES = css`
  .cycle-title {
    margin-top: 24px;
  }
  .cycle-title h2 {
    display: inline;
    margin-right: 8px;
    font-size: 17px;
  }
  .cycle-title small {
    display: inline-block;
  }
`;
