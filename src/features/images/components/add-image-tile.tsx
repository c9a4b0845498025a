import Camera from "lucide-react-native/icons/camera";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/icon";
import { Touchable } from "../../../components/touchable";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { sizes } from "../../../theme/tokens";
import { tileStyles } from "./tile-row";

interface AddImageTileProps {
  readonly disabled: boolean;
  readonly onPress: () => void;
}

export function AddImageTile(props: AddImageTileProps): ReactNode {
  const { t } = useTranslation("images");
  const styles = useStyles();

  return (
    <Touchable
      {...props}
      aria-label={t("add")}
      style={[tileStyles.tile, styles.tile]}
    >
      <Icon icon={Camera} color="primary" size={sizes.iconLarge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    borderWidth: sizes.border,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
