import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";

import { CheckMark } from "../../../components/checkbox-row";
import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useImageUri, useUploadState } from "../../../core/images/image-hooks";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { useTheme } from "../../../theme/use-theme";
import type { DatedImage } from "../domain/image-selection";
import { describeImage } from "../domain/image-tags";
import { tileStyles } from "./tile-row";

const UPLOAD_ICONS = { pending: CloudUpload, failed: TriangleAlert };

interface ImageThumbnailProps {
  readonly image: DatedImage;
  /** A small tile has room for the phase alone. */
  readonly size: "small" | "large";
  /** Makes the thumbnail selectable. Without it, it is a button. */
  readonly choice?: {
    readonly role: "radio" | "checkbox";
    readonly isChecked: boolean;
  };
  readonly onPress: () => void;
}

export function ImageThumbnail({
  image,
  size,
  choice,
  onPress,
}: ImageThumbnailProps): ReactNode {
  const { t } = useTranslation("images");
  const formatter = useFormatter();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const file = useImageUri(image, "thumbnail");
  const uploadState = useUploadState(image.id);
  const tags = joinDetails([
    size === "large" && image.view ? t(`views.${image.view}`) : null,
    image.phase && t(`phases.${image.phase}`),
  ]);

  return (
    <Touchable
      role={choice?.role}
      aria-checked={choice?.isChecked}
      aria-label={joinDetails([
        t("datedImage", { date: formatter.formatDate(image.date) }),
        describeImage(image, t, formatter),
        file.status === "ready" ? null : t(`file.${file.status}`),
        uploadState === "uploaded" ? null : t(`upload.${uploadState}`),
      ])}
      onPress={onPress}
      style={[tileStyles.tile, styles.tile]}
    >
      {file.status === "ready" && (
        <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />
      )}
      {file.status === "loading" && (
        <ActivityIndicator aria-hidden color={colors.controlBorder} />
      )}
      {file.status === "unavailable" && <Icon icon={CloudOff} />}
      {uploadState !== "uploaded" && (
        <View style={[styles.badge, uploadState === "failed" && styles.failed]}>
          <Icon
            icon={UPLOAD_ICONS[uploadState]}
            color={uploadState === "failed" ? "onDanger" : "onPhoto"}
            size={sizes.iconSmall}
          />
        </View>
      )}
      {tags !== "" && !isCompact && (
        <View style={styles.tags}>
          <Text variant="footnote" color="onPhoto" numberOfLines={2}>
            {tags}
          </Text>
        </View>
      )}
      {choice?.isChecked && (
        <View style={[StyleSheet.absoluteFill, styles.selection]} />
      )}
      {(choice?.isChecked || choice?.role === "checkbox") && (
        <View style={styles.checkMark}>
          <CheckMark isChecked={choice.isChecked} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { backgroundColor: colors.surfaceSubtle },
  badge: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.photoScrim,
  },
  failed: { backgroundColor: colors.danger },
  selection: {
    borderRadius: radii.field,
    borderWidth: 3 * sizes.border,
    borderColor: colors.primary,
  },
  checkMark: { position: "absolute", top: spacing.xs, left: spacing.xs },
  tags: {
    position: "absolute",
    left: spacing.xs,
    bottom: spacing.xs,
    maxWidth: "92%",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.mark,
    backgroundColor: colors.photoScrim,
  },
}));
