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
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { describeSameAsLast } from "../../sessions/domain/same-as-last";
import { useCopyAction } from "../../sessions/hooks/use-copy-action";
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
  const { t } = useTranslation(["sessions", "rebalancing"]);
  const formatter = useFormatter();
  const label = t(
    phase === "pre" ? "sameAsLast.action" : "rebalancing:postures.copyPre",
  );
  const message =
    phase === "pre"
      ? describeSameAsLast(source.date, entries, t, formatter)
      : t("rebalancing:postures.copiedPre");
  const action = useCopyAction<IncorrectPosture, Entries | null>({
    label,
    source: { items: source.items, message },
    currentItems: entries,
    getItemKey: getPostureKey,
    saveItems: onSave,
  });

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
