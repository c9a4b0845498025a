import { lightColors as colors } from "../../../../theme/colors";
import { css, html, type Html } from "../html";
import {
  type Block,
  omitEmptyBlocks,
  renderColumns,
  renderSection,
  renderTextField,
} from "../layout";
import type { ReportContext } from "../report-context";
import type { SessionOutline } from "../report-outline";
import { renderExam } from "./exam";
import { renderFamilyTable, renderGprFields } from "./gpr";
import { renderSessionImages } from "./images";
import { renderComparisonTable, renderPostures } from "./rebalancing";
import { renderScoliosis } from "./scoliosis";

function renderAssessment(
  { session, phases }: SessionOutline,
  context: ReportContext,
): Html[] {
  const [leftTable, rightTable] = omitEmptyBlocks([
    renderComparisonTable(phases, context),
    renderFamilyTable(session, phases, context),
  ]);

  return omitEmptyBlocks([
    leftTable ? renderColumns([leftTable, rightTable]) : null,
    renderPostures(phases, context),
    renderExam(session, context),
    renderScoliosis(session, context),
    ...renderGprFields(session, context),
    renderTextField(context.i18n.t("sessions:notes.title"), session.notes),
  ]);
}

export function renderSession(
  outline: SessionOutline,
  context: ReportContext,
): Block {
  const { session, number, images } = outline;
  const { i18n, formatter } = context;
  const assessment = renderAssessment(outline, context);
  const content =
    assessment.length > 0
      ? assessment
      : html`<p class="field">
          <small>${i18n.t("report:document.noAssessment")}</small>
        </p>`;
  const title = i18n.t("sessions:numberedTitle", { number });
  const heading = html`<h3 class="session-title">
    <span>${title}</span>
    ${formatter.formatDate(session.date)}
  </h3>`;

  // As one block, the assessment stays on the page that shows its date.
  return renderSection(heading, [
    html`<div class="assessment">${content}</div>`,
    ...renderSessionImages(images, title, context),
  ]);
}

export const SESSION_STYLES = css`
  .session-title {
    margin-top: 10px;
    padding: 2px 8px;
    border-radius: 5px;
    background: ${colors.primaryTint};
  }
  .session-title span {
    display: inline-block;
    min-width: 117px;
    color: ${colors.primary};
  }
  .assessment .column {
    padding-top: 3px;
    padding-bottom: 1px;
  }
  .assessment > .field {
    padding: 1.5px 0;
  }
  .assessment .ruled tbody tr:last-child > * {
    border: 0;
  }
`;
