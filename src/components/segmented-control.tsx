import type { ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../theme/create-themed-styles";
import { radii, sizes, spacing } from "../theme/tokens";
import { useTheme } from "../theme/use-theme";
import type { Choice } from "./radio-chips";
import { CountPill } from "./count-pill";
import { TabList } from "./tab-list";
import { Text } from "./text";
import { Touchable } from "./touchable";

const TRACK_INSET = 2;
/** Segments share this much of the track equally. A longer label takes more of the rest. */
const EQUAL_SHARE_PERCENT = 84;

interface Segment<Value extends string> extends Choice<Value> {
  readonly count?: number;
  readonly disabled?: boolean;
}

interface SegmentedControlProps<Value extends string> {
  readonly options: readonly Segment<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const selectedStyle = [styles.selected, isDark && styles.darkSelected];
  const minWidth = `${EQUAL_SHARE_PERCENT / options.length}%` as const;

  return (
    <TabList style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="label"
                color={isSelected ? "primary" : "textSecondary"}
                style={styles.label}
              >
                {option.label}
              </Text>
              <CountPill count={option.count ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.field,
    backgroundColor: colors.surfaceSubtle,
  },
  target: { flexGrow: 1, maxWidth: "100%", padding: TRACK_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.field - TRACK_INSET,
    borderWidth: sizes.border,
    borderColor: colors.surfaceSubtle,
  },
  selected: { borderColor: colors.border, backgroundColor: colors.surface },
  // In the dark scheme, the fill alone is too close to the track's.
  darkSelected: { borderColor: colors.controlBorder },
  label: { flexShrink: 1 },
}));
