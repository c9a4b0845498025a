import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../../../components/section-header";
import { useListItems } from "../../../core/records/record-hooks";
import { useLayout } from "../../../theme/use-layout";
import { findSessionPhases } from "../../rebalancing/domain/session-phases";
import type { SessionRecords } from "../../sessions/domain/session-records";
import { buildFamilyRows } from "../domain/family-rows";
import { FamilyCard } from "./family-card";
import { FamilyTable } from "./family-table";

interface FamiliesSectionProps {
  readonly records: SessionRecords;
}

export function FamiliesSection({
  records: { session, rebalancingRecords },
}: FamiliesSectionProps): ReactNode {
  const { t } = useTranslation("gpr");
  const { isCompact } = useLayout();
  const listItems = useListItems();
  const { pre } = findSessionPhases(rebalancingRecords, session.id);
  const rows = buildFamilyRows(
    session,
    pre?.incorrectPostureIds ?? null,
    listItems,
  );

  return (
    <>
      <SectionHeader
        title={t("families.title")}
        description={t(
          isCompact ? "families.stackedDescription" : "families.description",
        )}
      />
      {isCompact ? (
        rows.map((row) => (
          <FamilyCard key={row.familyId} session={session} row={row} />
        ))
      ) : (
        <FamilyTable session={session} rows={rows} />
      )}
    </>
  );
}
