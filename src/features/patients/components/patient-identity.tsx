import type { PropsWithChildren, ReactNode } from "react";

import { RowText } from "../../../components/row-text";
import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { PatientAvatar } from "../../images/components/patient-avatar";
import { formatFullName } from "../domain/patient-name";

const MAX_NAME_LINE_COUNT = 3;

interface PatientIdentityProps extends PropsWithChildren {
  readonly patient: PatientIndexEntry;
  readonly subtitle: string;
}

/** The avatar and name at the start of a row. `children` go under the subtitle. */
export function PatientIdentity({
  patient,
  subtitle,
  children,
}: PatientIdentityProps): ReactNode {
  return (
    <>
      <PatientAvatar patient={patient} size="row" />
      <RowText
        title={formatFullName(patient)}
        maxTitleLineCount={MAX_NAME_LINE_COUNT}
        subtitle={subtitle}
      >
        {children}
      </RowText>
    </>
  );
}
