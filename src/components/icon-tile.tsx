import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, tones } from "../theme/colors";
import { radii, sizes, spacing } from "../theme/tokens";
import { useTheme } from "../theme/use-theme";
import { Icon } from "./icon";

interface TileProps extends PropsWithChildren {
  readonly tone?: Tone;
}

/** A tinted square that grows with its content, such as a session number. */
export function Tile({ tone = "primary", children }: TileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[tones[tone].background];

  return <View style={[styles.tile, { backgroundColor }]}>{children}</View>;
}

interface IconTileProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
}

export function IconTile({ icon, tone = "primary" }: IconTileProps): ReactNode {
  return (
    <Tile tone={tone}>
      <Icon icon={icon} color={tones[tone].foreground} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
