import type { Phase } from "../../../core/records/record-types";
import type { RecordChanges } from "../../../core/records/record-writes";
import { normalizeText } from "../../../i18n/text";
import type { SessionPhases } from "./session-phases";

/** Labels with the same key name the same joint: case, accents, spaces and commas are ignored. */
export function getJointKey(jointLabel: string): string {
  return normalizeText(jointLabel).replace(/[ ,]/g, "");
}

export function isSameJoint(firstLabel: string, secondLabel: string): boolean {
  return (
    firstLabel === secondLabel ||
    getJointKey(firstLabel) === getJointKey(secondLabel)
  );
}

/** Post has Pre's label until it stores its own. */
export function getJointLabel(phases: SessionPhases, phase: Phase): string {
  return phases[phase]?.angleJoint || (phases.pre?.angleJoint ?? "");
}

/** Returns the joint that the angle of `phase` counts for. A label in only one phase covers both. */
export function getMeasuredJoint(phases: SessionPhases, phase: Phase): string {
  return getJointLabel(phases, phase) || getJointLabel(phases, "post");
}

/** An angle is stored with the label that its phase shows, so a later edit of Pre cannot relabel Post. */
export function buildAngleChanges(
  phases: SessionPhases,
  phase: Phase,
  angleDeg: number | null,
): RecordChanges<"rebalancing-records"> {
  if (angleDeg === null) return { angleDeg };
  return { angleDeg, angleJoint: getJointLabel(phases, phase) };
}
