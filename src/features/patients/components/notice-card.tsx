import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { IconTile } from "../../../components/icon-tile";
import { RowText } from "../../../components/row-text";
import { spacing } from "../../../theme/tokens";

interface NoticeCardProps extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
}

export function NoticeCard({
  icon,
  title,
  message,
  children,
}: NoticeCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <RowText title={title} subtitle={message} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
