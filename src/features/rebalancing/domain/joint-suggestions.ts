import type { RebalancingRecord } from "../../../core/records/record-types";
import { compareText, normalizeText } from "../../../i18n/text";
import { isSameJoint } from "./angle-joint";

export const MAX_JOINT_LABEL_LENGTH = 60;

const LAST_WORD_PATTERN = /[^\s,]*$/;
const TRAILING_SEPARATOR_PATTERN = /[\s,]+$/;

/** "Hip flexion, right" is the movement "Hip flexion" and the side "Right". */
export interface JointLabelParts {
  readonly movement: string;
  readonly side: string | null;
}

/** `sideNames` are the words for left and right in the app's language. */
export function splitJointLabel(
  jointLabel: string,
  sideNames: readonly string[],
): JointLabelParts {
  const text = jointLabel.trim();
  const lastWordIndex = text.search(LAST_WORD_PATTERN);
  const lastWord = normalizeText(text.slice(lastWordIndex));
  const side =
    sideNames.find((name) => normalizeText(name) === lastWord) ?? null;
  const movement = side ? text.slice(0, lastWordIndex) : text;
  return { movement: movement.replace(TRAILING_SEPARATOR_PATTERN, ""), side };
}

export function joinJointLabel({ movement, side }: JointLabelParts): string {
  return [movement, side?.toLowerCase()].filter(Boolean).join(", ");
}

/** Adds the movements typed in `records`, because a second spelling would split a joint's chart. */
export function listMovementSuggestions(
  standardMovements: readonly string[],
  records: readonly RebalancingRecord[],
  sideNames: readonly string[],
): string[] {
  const recordedMovements = [
    ...new Set(records.map((record) => record.angleJoint)),
  ]
    .map((jointLabel) => splitJointLabel(jointLabel, sideNames).movement)
    .filter(Boolean)
    .sort(compareText);
  return [...standardMovements, ...recordedMovements].filter(
    (movement, index, movements) =>
      movements.findIndex((other) => isSameJoint(other, movement)) === index,
  );
}
