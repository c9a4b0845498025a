import type {
  IncorrectPosture,
  ListItem,
  Session,
} from "../../../core/records/record-types";
import { isActiveItem } from "../../lists/domain/list-items";
import { STANDARD_POSITION_IDS } from "../../lists/domain/standard-lists";
import { getFindings } from "../../retractions/domain/findings";
import { type FamilyId, POSTURE_FAMILIES } from "./posture-families";

/** One posture family against the four assessment steps. A count is null when its step is not recorded. */
export interface FamilyRow {
  readonly familyId: FamilyId;
  readonly isMarkedInPhoto: boolean;
  readonly isMarkedInInterview: boolean;
  readonly examCount: number | null;
  readonly rebalancingCount: number | null;
}

function countPosturesInPosition(
  postures: readonly IncorrectPosture[],
  positionId: string | undefined,
  listItems: readonly ListItem[],
): number | null {
  const postureCount = postures.filter(
    (posture) => posture.positionId === positionId,
  ).length;
  // The rebalancing card offers only active positions, so any other one was not tested.
  const isActive = listItems.some(
    (item) => item.id === positionId && isActiveItem(item),
  );
  return postureCount > 0 || isActive ? postureCount : null;
}

/** `prePostures` are the incorrect postures of the session's Pre, or null without that test. */
export function buildFamilyRows(
  session: Session,
  prePostures: readonly IncorrectPosture[] | null,
  listItems: readonly ListItem[],
): FamilyRow[] {
  const findings = getFindings(session.retractionCells);

  return POSTURE_FAMILIES.map(({ id, number }, familyIndex) => {
    const familyFindings = findings.filter(({ familyNumbers }) =>
      familyNumbers.includes(number),
    );
    const positionId = STANDARD_POSITION_IDS[familyIndex];
    return {
      familyId: id,
      isMarkedInPhoto: session.photoFamilyIds.includes(id),
      isMarkedInInterview: session.interviewFamilyIds.includes(id),
      examCount: findings.length > 0 ? familyFindings.length : null,
      rebalancingCount:
        prePostures &&
        countPosturesInPosition(prePostures, positionId, listItems),
    };
  });
}

/** Returns the families marked in both the photograph and the interview, or else in either. */
export function getMostMarkedFamilyIds({
  photoFamilyIds,
  interviewFamilyIds,
}: Session): string[] {
  const commonIds = photoFamilyIds.filter((id) =>
    interviewFamilyIds.includes(id),
  );
  return commonIds.length > 0
    ? commonIds
    : [...photoFamilyIds, ...interviewFamilyIds];
}
