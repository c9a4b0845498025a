import CloudOff from "lucide-react-native/icons/cloud-off";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { TextButton } from "../../../components/text-button";
import type { ImageUriState } from "../../../core/images/image-hooks";
import { useFormatter } from "../../../i18n/use-formatter";
import { sizes, spacing } from "../../../theme/tokens";
import { useTheme } from "../../../theme/use-theme";
import type { ImageFrame } from "../../measurement/domain/image-frame";

interface FullImageProps extends PropsWithChildren {
  readonly date: string;
  readonly file: ImageUriState;
  readonly frame: ImageFrame;
}

/** Draws a full-size file on a dark parent, and `children` over it once it is on the device. */
export function FullImage({
  date,
  file,
  frame: { left, top, width, height },
  children,
}: FullImageProps): ReactNode {
  const { t } = useTranslation(["images", "common"]);
  const { formatDate } = useFormatter();
  const { colors } = useTheme();

  if (file.status === "loading") {
    return (
      <ActivityIndicator
        aria-label={t("file.loading")}
        color={colors.onPhoto}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (file.status === "unavailable") {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon icon={CloudOff} color="onPhoto" size={sizes.tile} />
        <Text color="onPhoto" align="center">
          {t("file.unavailable")}
        </Text>
        <TextButton
          label={t("common:actions.retry")}
          color="photoAccent"
          onPress={file.retry}
        />
      </View>
    );
  }
  return (
    <>
      <Image
        accessible
        role="img"
        aria-label={t("datedImage", { date: formatDate(date) })}
        source={{ uri: file.uri }}
        // By default Android decodes a local file at the view's size, which blurs a zoomed image.
        resizeMethod="scale"
        style={[styles.image, { left, top, width, height }]}
      />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute" },
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
