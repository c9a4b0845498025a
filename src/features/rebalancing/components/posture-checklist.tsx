import { type ReactNode, useState } from "react";

import { useListItems } from "../../../core/records/record-hooks";
import type { ListKind } from "../../../core/records/record-types";
import { LoadStandardListsPrompt } from "../../lists/components/load-standard-lists-prompt";
import { getActiveItems } from "../../lists/domain/list-items";
import {
  buildPostureChecklist,
  isActivePosture,
} from "../domain/incorrect-postures";
import { PHASES, type PhaseTarget } from "../domain/session-phases";
import { useSessionPhases } from "../hooks/use-session-phases";
import { PositionCard } from "./position-card";

const REQUIRED_KINDS: readonly ListKind[] = ["position", "posture"];

interface PostureChecklistProps {
  readonly target: PhaseTarget;
}

export function PostureChecklist({ target }: PostureChecklistProps): ReactNode {
  const listItems = useListItems();
  // Both phases count: without Pre's archived postures, Post could only report them as corrected.
  const archivedEntries = useSessionPhases(target, (phases) =>
    PHASES.flatMap((phase) => phases[phase]?.incorrectPostureIds ?? []).filter(
      (entry) => !isActivePosture(listItems, entry),
    ),
  );
  // An archived posture that is unticked by mistake stays listed, so it can be ticked again.
  const [initialEntries] = useState(archivedEntries);

  const groups = buildPostureChecklist(listItems, [
    ...initialEntries,
    ...archivedEntries,
  ]);
  const emptyKind = REQUIRED_KINDS.find(
    (kind) => getActiveItems(listItems, kind).length === 0,
  );

  return (
    <>
      {groups.map((group) => (
        <PositionCard key={group.position.id} target={target} {...group} />
      ))}
      {emptyKind && <LoadStandardListsPrompt kind={emptyKind} />}
    </>
  );
}
