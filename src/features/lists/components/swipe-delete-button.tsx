import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import {
  type PressHandler,
  useAsyncPress,
} from "../../../components/use-async-press";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { spacing } from "../../../theme/tokens";
import { useTheme } from "../../../theme/use-theme";

interface SwipeDeleteButtonProps {
  readonly itemName: string;
  /** Until a swipe reveals the button, the screen reader skips it. */
  readonly isRevealed: boolean;
  readonly onPress: PressHandler;
}

export function SwipeDeleteButton({
  itemName,
  isRevealed,
  onPress,
}: SwipeDeleteButtonProps): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);

  return (
    <Touchable
      aria-label={t("item.deleteNamed", { name: itemName })}
      aria-busy={isPending}
      aria-hidden={!isRevealed}
      tabIndex={isRevealed ? 0 : -1}
      onPress={handlePress}
      style={styles.button}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.onDanger} />
      ) : (
        <Icon icon={Trash2} color="onDanger" />
      )}
      <Text variant="bodyStrong" color="onDanger">
        {t("common:actions.delete")}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.danger,
  },
}));
