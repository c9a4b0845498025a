import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxRow } from "../../../components/checkbox-row";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { ListItem } from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import { isActiveItem } from "../../lists/domain/list-items";
import {
  includesPosture,
  setPostureMarked,
} from "../domain/incorrect-postures";
import type { PhaseTarget } from "../domain/session-phases";
import { useSessionPhases } from "../hooks/use-session-phases";

interface PostureRowProps {
  readonly target: PhaseTarget;
  readonly position: ListItem;
  readonly posture: ListItem;
}

/** Subscribes to its own mark, so a tick renders no other row. */
export function PostureRow({
  target,
  position,
  posture,
}: PostureRowProps): ReactNode {
  const { t } = useTranslation("rebalancing");
  const { updateRecord } = useRecordActions();
  const entry = { positionId: position.id, postureId: posture.id };
  const marks = useSessionPhases(target, ({ pre, post }) => ({
    pre: includesPosture(pre?.incorrectPostureIds ?? [], entry),
    post: includesPosture(post?.incorrectPostureIds ?? [], entry),
  }));
  const description = joinDetails([
    target.phase === "post" && marks.pre ? t("postures.markedInPre") : null,
    isActiveItem(posture) ? null : t("postures.archived"),
  ]);

  function saveMark(isMarked: boolean): void {
    void updateRecord(target, (row) => ({
      incorrectPostureIds: setPostureMarked(
        row.incorrectPostureIds,
        entry,
        isMarked,
      ),
    }));
  }

  return (
    <CheckboxRow
      label={posture.name}
      description={description}
      aria-label={joinDetails([posture.name, position.name, description])}
      isChecked={marks[target.phase]}
      onChange={saveMark}
    />
  );
}
