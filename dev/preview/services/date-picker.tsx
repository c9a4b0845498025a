import type { ReactElement } from "react";
import { useState } from "react";

import type { DatePickerProps } from "../../../src/core/services/device-services";
import { SystemDialog } from "../system-dialog";

export function DatePicker({
  title,
  value,
  maximumDate = "9999-12-31",
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <SystemDialog
      title={title}
      actions={{ confirm: "OK", cancel: "Cancel" }}
      onClose={(action) =>
        action === "confirm" ? onConfirm(date) : onCancel()
      }
    >
      <input
        type="date"
        aria-label={title}
        required
        max={maximumDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
      />
    </SystemDialog>
  );
}
