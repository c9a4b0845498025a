import type { ReactNode } from "react";

import { TextField, type TextFieldProps } from "../../../components/text-field";
import { zSession } from "../../../core/api/generated/zod.gen";
import type { Session } from "../../../core/records/record-types";
import { useAutosaveText } from "../../../core/records/use-autosave-field";
import { getSessionTarget } from "../domain/session-records";

interface SessionTextFieldProps extends Omit<TextFieldProps, "value"> {
  readonly session: Session;
  readonly field: "notes" | "gprOverview" | "homeExercises";
}

/** A multiline field that saves as it is typed. */
export function SessionTextField({
  session,
  field,
  ...textFieldProps
}: SessionTextFieldProps): ReactNode {
  const inputProps = useAutosaveText(getSessionTarget(session), field);

  return (
    <TextField
      {...textFieldProps}
      {...inputProps}
      multiline
      maxLength={zSession.shape[field].maxLength ?? undefined}
    />
  );
}
