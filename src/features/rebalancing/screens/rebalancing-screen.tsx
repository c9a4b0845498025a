import { memo, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/button";
import { SegmentedControl } from "../../../components/segmented-control";
import type { Patient, Session } from "../../../core/records/record-types";
import type { StackScreenProps } from "../../../navigation/route-params";
import { AssessmentScreen } from "../../sessions/components/assessment-screen";
import type { InvalidValueGuardHandle } from "../../sessions/components/invalid-value-guard";
import { SessionGate } from "../../sessions/components/session-gate";
import { ComparisonView } from "../components/comparison-view";
import { PhaseForm } from "../components/phase-form";
import { hasBothPhases } from "../domain/session-phases";
import { useSessionPhases } from "../hooks/use-session-phases";

const TABS = ["pre", "post", "compare"] as const;
const NEXT_TABS = { pre: "post", post: "compare" } as const;

type Tab = (typeof TABS)[number];

interface RebalancingTabsProps {
  readonly patient: Patient;
  readonly session: Session;
  readonly initialTab?: Tab;
}

// The gate renders on every edit. Below this component, each part subscribes to its own value.
const RebalancingTabs = memo(function RebalancingTabs({
  patient,
  session,
  initialTab = "pre",
}: RebalancingTabsProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const sessionKey = { patientId: patient.id, sessionId: session.id };
  const canCompare = useSessionPhases(sessionKey, hasBothPhases);
  const [tab, setTab] = useState(initialTab);
  const angleGuardRef = useRef<InvalidValueGuardHandle>(null);

  function selectTab(nextTab: Tab): void {
    if (nextTab === tab) return;
    // Compare has no angle field, and therefore no guard.
    if (angleGuardRef.current === null) setTab(nextTab);
    else angleGuardRef.current.requestExit(() => setTab(nextTab));
  }

  function isDisabled(candidate: Tab): boolean {
    return candidate === "compare" && !canCompare;
  }

  // Another device can clear a phase while Compare is open.
  if (isDisabled(tab)) setTab("pre");

  return (
    <AssessmentScreen
      records={{ patient, session }}
      title={t("title")}
      contentKey={tab}
      accessory={
        <SegmentedControl
          options={TABS.map((value) => ({
            value,
            label: t(`tabs.${value}`),
            disabled: isDisabled(value),
          }))}
          value={tab}
          onChange={selectTab}
        />
      }
      footer={
        tab !== "compare" && (
          <Button
            label={t(`nextStep.${tab}`)}
            disabled={isDisabled(NEXT_TABS[tab])}
            onPress={() => selectTab(NEXT_TABS[tab])}
          />
        )
      }
    >
      {tab === "compare" ? (
        <ComparisonView {...sessionKey} />
      ) : (
        <PhaseForm {...sessionKey} phase={tab} angleGuardRef={angleGuardRef} />
      )}
    </AssessmentScreen>
  );
});

export function RebalancingScreen({
  route,
}: StackScreenProps<"Rebalancing">): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { initialTab, ...sessionKey } = route.params;

  return (
    <SessionGate {...sessionKey} title={t("title")}>
      {({ patient, session }) => (
        <RebalancingTabs
          patient={patient}
          session={session}
          initialTab={initialTab}
        />
      )}
    </SessionGate>
  );
}
