import type { Profile } from "../../../../core/records/record-types";
import { joinDetails } from "../../../../i18n/text";
import { lightColors as colors } from "../../../../theme/colors";
import { css, html, type Html } from "../html";
import { renderText } from "../layout";
import type { ReportContext } from "../report-context";

export function renderHeader(
  { name, practiceName, registrationNumber, address, phone, email }: Profile,
  { i18n, formatter, today }: ReportContext,
): Html {
  const t = i18n.getFixedT(null, "report");
  const details = [
    practiceName,
    registrationNumber && t("document.registration", { registrationNumber }),
    address.replace(/\s*\n\s*/g, ", "),
    joinDetails([phone, email]),
  ];

  return html`<header class="band">
    <table>
      <tr>
        <td>
          <h1>${t("document.title")}</h1>
          <p class="band-subtitle">${t("document.method")}</p>
          <p class="band-subtitle">
            ${t("document.issued", { date: formatter.formatDate(today) })}
          </p>
        </td>
        <td class="therapist">
          <p class="therapist-name">${name}</p>
          ${details.map(renderText)}
        </td>
      </tr>
    </table>
  </header>`;
}

export const HEADER_STYLES = css`
  .band {
    padding: 16px 20px;
    border-radius: 10px;
    background: ${colors.emphasis};
    color: ${colors.onEmphasis};
  }
  .band td {
    vertical-align: middle;
  }
  .band h1 {
    margin-bottom: 4px;
    font-size: 21px;
    line-height: 1.2;
    letter-spacing: -0.3px;
  }
  .band-subtitle {
    color: ${colors.emphasisAccent};
  }
  .therapist {
    width: 48%;
    padding-left: 16px;
    font-size: 10px;
    text-align: right;
  }
  .therapist-name {
    font-size: 13px;
    font-weight: 700;
  }
`;
