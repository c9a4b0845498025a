import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes } from "../theme/tokens";
import { Icon } from "./icon";
import { rowStyles } from "./row-styles";
import { RowText } from "./row-text";
import { Touchable } from "./touchable";

const MARK_SIZE = 24;

interface CheckMarkProps {
  readonly isChecked: boolean;
  /** `radio` draws a round mark, for one choice among several. */
  readonly role?: "checkbox" | "radio";
}

/** The drawn box alone. The control around it carries the role and state. */
export function CheckMark({ isChecked, role }: CheckMarkProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.mark,
        role === "radio" && styles.round,
        isChecked && styles.checked,
      ]}
    >
      {isChecked && (
        <Icon icon={Check} color="onPrimary" size={sizes.iconSmall} />
      )}
    </View>
  );
}

interface CheckboxRowProps extends CheckMarkProps {
  readonly label: string;
  readonly description?: string;
  readonly onChange: (isChecked: boolean) => void;
  readonly "aria-label"?: string;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  role = "checkbox",
  "aria-label": accessibleName,
}: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={rowStyles.row}
    >
      <CheckMark isChecked={isChecked} role={role} />
      <RowText
        title={label}
        subtitle={description}
        variant={isChecked ? "bodyStrong" : "body"}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.mark,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: radii.round },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
