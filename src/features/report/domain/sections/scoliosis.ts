import type { Session } from "../../../../core/records/record-types";
import {
  describeCurve,
  describeMeasurements,
  getVisibleScoliosis,
} from "../../../sessions/domain/scoliosis";
import { html } from "../html";
import { type Block, renderFieldGroup, renderText } from "../layout";
import type { ReportContext } from "../report-context";

export function renderScoliosis(
  session: Session,
  { i18n, formatter }: ReportContext,
): Block {
  const scoliosis = getVisibleScoliosis(session);
  if (scoliosis === null) return null;
  const t = i18n.getFixedT(null, "sessions");

  return renderFieldGroup(t("scoliosis.title"), [
    renderText(describeCurve(scoliosis, t)),
    ...describeMeasurements(scoliosis, t, formatter).map(
      ({ label, value }) =>
        html`<span class="inline-item">${label} <b>${value}</b></span>`,
    ),
    renderText(scoliosis.notes),
  ]);
}
