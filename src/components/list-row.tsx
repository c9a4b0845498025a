import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { useLayout } from "../theme/use-layout";
import { useTheme } from "../theme/use-theme";
import { Icon } from "./icon";
import { IconTile } from "./icon-tile";
import { rowStyles } from "./row-styles";
import { RowText } from "./row-text";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { type PressHandler, useAsyncPress } from "./use-async-press";

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: LucideIcon;
  readonly leading?: ReactNode;
  /** Secondary text or a badge. It moves under the title when text is enlarged. */
  readonly trailing?: ReactNode;
  readonly onPress?: PressHandler;
  /** Turn it off for a row that acts without opening a screen. */
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
}: ListRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { isPending, handlePress } = useAsyncPress(() => onPress?.());
  const detail =
    typeof trailing === "string" ? (
      <Text color="textSecondary">{trailing}</Text>
    ) : (
      trailing
    );

  const content = (
    <>
      {icon && (
        <IconTile icon={icon} tone={isDestructive ? "danger" : "primary"} />
      )}
      {leading}
      <RowText
        title={title}
        subtitle={subtitle}
        color={isDestructive ? "danger" : "text"}
      >
        {isCompact && detail ? (
          <View style={styles.stackedDetail}>{detail}</View>
        ) : null}
      </RowText>
      {!isCompact && detail && <View style={styles.detail}>{detail}</View>}
      {/* Not aria-busy: Android would keep "busy" as the name of a row without aria-label. */}
      {isPending && (
        <ActivityIndicator
          accessibilityLabel={t("status.loading")}
          color={colors.primary}
        />
      )}
      {!isPending && hasChevron && <Icon icon={ChevronRight} />}
    </>
  );

  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  return (
    <Touchable onPress={handlePress} style={rowStyles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  detail: { maxWidth: "45%" },
  stackedDetail: { maxWidth: "100%", marginTop: spacing.xs },
});
