import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../i18n/use-formatter";
import {
  type ComparisonFormatter,
  createComparisonFormatter,
} from "../domain/comparison-formatter";

export function useComparisonFormatter(): ComparisonFormatter {
  const { t } = useTranslation("rebalancing");
  return createComparisonFormatter(t, useFormatter());
}
