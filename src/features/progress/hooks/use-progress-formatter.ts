import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../i18n/use-formatter";
import {
  createProgressFormatter,
  type ProgressFormatter,
} from "../domain/progress-formatter";

export function useProgressFormatter(): ProgressFormatter {
  const { t } = useTranslation("progress");
  return createProgressFormatter(t, useFormatter());
}
