import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { ListCard } from "./list-card";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";
import type { PressHandler } from "./use-async-press";

interface SheetAction {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: PressHandler;
  readonly isDestructive?: boolean;
}

interface ActionSheetProps {
  readonly title: string;
  readonly actions: readonly SheetAction[];
  /** Also called just before the chosen action's `onPress`. */
  readonly onClose: () => void;
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            hasChevron={false}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
