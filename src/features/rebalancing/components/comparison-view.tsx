import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { comparePhases, comparePostures } from "../domain/compare-phases";
import { useComparisonFormatter } from "../hooks/use-comparison-formatter";
import { type SessionKey, useSessionPhases } from "../hooks/use-session-phases";
import { ComparisonCard } from "./comparison-card";
import { PostureChangesCard } from "./posture-changes-card";

export function ComparisonView(sessionKey: SessionKey): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { formatJoints } = useComparisonFormatter();
  const phases = useSessionPhases(sessionKey, (sessionPhases) => sessionPhases);
  const { tests, pain, angle } = comparePhases(phases);

  return (
    <>
      <ComparisonCard comparison={tests} subject={t("postures.title")} />
      <ComparisonCard comparison={pain} />
      <ComparisonCard comparison={angle} subject={formatJoints(phases)} />
      <PostureChangesCard comparison={comparePostures(phases)} />
    </>
  );
}
