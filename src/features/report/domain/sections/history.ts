import type { Patient } from "../../../../core/records/record-types";
import { HISTORY_SECTIONS } from "../../../patients/domain/medical-history";
import { html } from "../html";
import {
  type Block,
  renderText,
  renderTextField,
  renderTitledSection,
} from "../layout";
import type { ReportContext } from "../report-context";

export function renderHistory(
  { history }: Patient,
  { i18n }: ReportContext,
): Block {
  const t = i18n.getFixedT(null, "patients");
  return renderTitledSection(
    t("history.title"),
    HISTORY_SECTIONS.map((section) =>
      renderTextField(t(`history.sections.${section}`), history[section]),
    ),
  );
}

export function renderPatientNotes(
  { notes }: Patient,
  { i18n }: ReportContext,
): Block {
  const text = renderText(notes);
  return renderTitledSection(i18n.t("patients:fields.notes"), [
    text && html`<div class="field">${text}</div>`,
  ]);
}
