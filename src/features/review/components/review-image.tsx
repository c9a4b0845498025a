import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { useImageUri } from "../../../core/images/image-hooks";
import type { ImageReference } from "../../../core/images/image-locations";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, spacing } from "../../../theme/tokens";

const IMAGE_HEIGHT = 180;

interface ReviewImageProps {
  readonly image: ImageReference;
}

/** Shows the whole photo, uncropped, because this may be its only copy. */
export function ReviewImage({ image }: ReviewImageProps): ReactNode {
  const { t } = useTranslation("review");
  const styles = useStyles();
  const file = useImageUri(image, "thumbnail");
  const isUnavailable = file.status === "unavailable";

  return (
    <View
      accessible
      role="img"
      aria-label={t(
        isUnavailable ? "values.imageUnavailable" : "records.image",
      )}
      style={styles.frame}
    >
      {isUnavailable && (
        <>
          <Icon icon={ImageOff} />
          <Text variant="caption" color="textSecondary" align="center">
            {t("values.imageUnavailable")}
          </Text>
        </>
      )}
      {file.status === "ready" && (
        <Image
          source={{ uri: file.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: IMAGE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    marginTop: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.field,
    backgroundColor: colors.surfaceSubtle,
  },
}));
