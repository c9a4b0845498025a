import type {
  Patient,
  PatientImage,
} from "../../../../core/records/record-types";
import { calculateAge } from "../../../../i18n/calendar-date";
import { joinDetails } from "../../../../i18n/text";
import { lightColors as colors } from "../../../../theme/colors";
import {
  CONSENT_FIELDS,
  describeConsent,
} from "../../../patients/domain/consent";
import { formatFullName } from "../../../patients/domain/patient-name";
import { css, html, type Html } from "../html";
import type { Block } from "../layout";
import type { ReportContext } from "../report-context";

function renderDetail(label: string, value: string | null): Block {
  if (!value) return null;
  return html`<div class="patient-detail">
    <small>${label}</small>
    <p>${value}</p>
  </div>`;
}

function renderDetails(
  patient: Patient,
  { i18n, formatter, today }: ReportContext,
): Block[] {
  const t = i18n.getFixedT(null, "patients");
  const { birthDate, sex } = patient;
  const birthDateAndAge =
    birthDate &&
    joinDetails([
      formatter.formatDate(birthDate),
      t("age", { count: calculateAge(birthDate, today) }),
    ]);

  return [
    renderDetail(t("fields.birthDate"), birthDateAndAge),
    renderDetail(t("fields.sex"), sex && t(`sex.${sex}`)),
    renderDetail(t("fields.occupation"), patient.occupation),
    ...CONSENT_FIELDS.map((field) =>
      renderDetail(
        t(`consent.${field}.label`),
        describeConsent(patient[field], t, formatter),
      ),
    ),
  ];
}

export function renderPatient(
  patient: Patient,
  photo: PatientImage | undefined,
  context: ReportContext,
): Html {
  const { i18n, imageUris } = context;
  const { precautions } = patient;
  const photoCell =
    photo &&
    html`<td class="patient-photo">
      <img alt="" src="${imageUris.get(photo.id)}" />
    </td>`;
  const precautionsBanner =
    precautions &&
    html`<p class="precautions">
      ${i18n.t("patients:precautionsBanner", { precautions })}
    </p>`;

  return html`<div class="patient">
      <table>
        <tr>
          <td>
            <h2>${formatFullName(patient)}</h2>
            <p class="patient-contact">
              ${joinDetails([patient.phone, patient.email])}
            </p>
            ${renderDetails(patient, context)}
          </td>
          ${photoCell}
        </tr>
      </table>
    </div>
    ${precautionsBanner}`;
}

export const PATIENT_STYLES = css`
  .patient {
    margin-top: 10px;
    padding: 14px 19px;
    border: 1px solid ${colors.border};
    border-radius: 10px;
    background: ${colors.background};
  }
  .patient h2 {
    font-size: 19px;
    line-height: 1.25;
  }
  .patient-contact {
    color: ${colors.primary};
  }
  .patient-detail {
    display: inline-block;
    width: 33%;
    padding: 7px 10px 0 0;
    font-weight: 700;
    vertical-align: top;
  }
  .patient-photo {
    width: 96px;
  }
  .patient-photo img {
    display: block;
    width: 96px;
    height: 114px;
    border-radius: 8px;
    object-fit: cover;
  }
  .precautions {
    margin-top: 10px;
    padding: 8px 20px;
    border-radius: 10px;
    background: ${colors.warningTint};
    color: ${colors.warning};
    font-size: 12px;
    font-weight: 700;
  }
`;
