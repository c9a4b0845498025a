import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useAsyncPress } from "../../../components/use-async-press";
import { useSyncNow } from "../../../core/sync/sync-hooks";
import { useTheme } from "../../../theme/use-theme";

/** Returns a list's `refreshControl`, which syncs and spins until the attempt ends. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(useSyncNow());

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
