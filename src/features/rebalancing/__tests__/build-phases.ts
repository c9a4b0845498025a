import { buildRebalancingRecord } from "../../../../dev/fakes/row-factories";
import type { RebalancingRecord } from "../../../core/api/generated";

export type PhaseValues = Partial<RebalancingRecord>;

export function buildPhases(pre: PhaseValues | null, post: PhaseValues | null) {
  return {
    pre: pre && buildRebalancingRecord({ ...pre, phase: "pre" }),
    post: post && buildRebalancingRecord({ ...post, phase: "post" }),
  };
}

export function buildEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_entry, index) => ({
    positionId: "standing",
    postureId: `posture-${index}`,
  }));
}
