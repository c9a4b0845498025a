import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/icon";
import { rowStyles } from "../../../components/row-styles";
import { RowText } from "../../../components/row-text";
import { Touchable } from "../../../components/touchable";
import type {
  IncorrectPosture,
  Phase,
} from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { useCopyAction } from "../../sessions/hooks/use-copy-action";
import { useSameAsLast } from "../../sessions/hooks/use-same-as-last";
import { getPostureKey } from "../domain/incorrect-postures";

type Entries = readonly IncorrectPosture[];

interface CopyPosturesRowProps {
  readonly phase: Phase;
  readonly source: { readonly date: string; readonly items: Entries };
  readonly entries: Entries | null;
  readonly onSave: (entries: Entries | null) => Promise<unknown>;
}

/** Is disabled, not removed, when it would change nothing, so the checklist below never moves under the thumb. */
export function CopyPosturesRow({
  phase,
  source,
  entries,
  onSave,
}: CopyPosturesRowProps): ReactNode {
  const { t } = useTranslation(["rebalancing", "sessions"]);
  const label = t(
    phase === "pre" ? "sessions:sameAsLast.action" : "postures.copyPre",
  );
  const options = {
    currentItems: entries,
    getItemKey: getPostureKey,
    saveItems: onSave,
  };
  const actions = {
    pre: useSameAsLast<IncorrectPosture, Entries | null>({
      ...options,
      source,
    }),
    post: useCopyAction<IncorrectPosture, Entries | null>({
      ...options,
      label,
      message: t("postures.copiedPre"),
      sourceItems: source.items,
    }),
  };
  const action = actions[phase];

  return (
    <Touchable
      disabled={!action}
      onPress={() => void action?.onPress()}
      style={rowStyles.row}
    >
      <Icon icon={Copy} color="primary" size={spacing.xl} />
      <RowText title={label} color="primary" />
    </Touchable>
  );
}
