import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card";
import { Icon } from "../../../components/icon";
import { IconTile } from "../../../components/icon-tile";
import { rowStyles } from "../../../components/row-styles";
import { RowText } from "../../../components/row-text";
import { sizes, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";

const WIDE_MIN_HEIGHT = 168;

interface ColumnFrameProps extends PropsWithChildren {
  readonly onPress?: () => void;
}

/** A card that takes half of a wrapping row on a tablet. */
export function ColumnFrame({
  onPress,
  children,
}: ColumnFrameProps): ReactNode {
  const { isWide } = useLayout();

  return (
    <Card onPress={onPress} style={[styles.frame, isWide && styles.wideFrame]}>
      {children}
    </Card>
  );
}

/** Aligns a summary with its column's title, unless it needs the whole width. */
export function ColumnBody({ children }: PropsWithChildren): ReactNode {
  const { isNarrow } = useLayout();

  return (
    <View
      style={[styles.body, isNarrow ? styles.narrowBody : styles.indentedBody]}
    >
      {children}
    </View>
  );
}

interface ColumnCardProps extends PropsWithChildren {
  readonly title: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
}

/** A column of the session. Its children are the live summary. */
export function ColumnCard({
  title,
  icon,
  onPress,
  children,
}: ColumnCardProps): ReactNode {
  const { isCompact } = useLayout();

  return (
    <ColumnFrame onPress={onPress}>
      <View style={[rowStyles.row, styles.header]}>
        {!isCompact && <IconTile icon={icon} />}
        <RowText variant="section" title={title} />
        <Icon icon={ChevronRight} />
      </View>
      <ColumnBody>{children}</ColumnBody>
    </ColumnFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, padding: 0 },
  wideFrame: {
    flexBasis: "40%",
    flexGrow: 1,
    minWidth: 0,
    minHeight: WIDE_MIN_HEIGHT,
  },
  header: { paddingBottom: 0 },
  body: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  narrowBody: { paddingTop: spacing.xs },
  indentedBody: { paddingLeft: spacing.lg + sizes.tile + spacing.md },
});
