import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "../../../components/icon-tile";
import { RowText } from "../../../components/row-text";
import type { Tone } from "../../../theme/colors";
import { spacing } from "../../../theme/tokens";

interface BulletItemProps {
  readonly icon: LucideIcon;
  readonly text: string;
  readonly tone?: Tone;
}

export function BulletItem({ icon, text, tone }: BulletItemProps): ReactNode {
  return (
    <View style={styles.item}>
      <IconTile icon={icon} tone={tone} />
      <RowText title={text} variant="body" />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
