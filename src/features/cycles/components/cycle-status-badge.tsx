import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/badge";
import type { Cycle } from "../../../core/records/record-types";

export function CycleStatusBadge({ status }: Pick<Cycle, "status">): ReactNode {
  const { t } = useTranslation("cycles");

  return (
    <Badge
      label={t(`status.${status}`)}
      tone={status === "open" ? "success" : "neutral"}
    />
  );
}
