import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "../../../components/section-header";
import { Text } from "../../../components/text";
import type { Cycle } from "../../../core/records/record-types";
import { spacing } from "../../../theme/tokens";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import { TILE_GAP, TileRow } from "../../images/components/tile-row";
import type { DatedImage } from "../../images/domain/image-selection";

interface CycleImagesHeaderProps {
  readonly cycle: Cycle;
  readonly imageCount: number;
}

export function CycleImagesHeader({
  cycle: { patientId, id: cycleId },
  imageCount,
}: CycleImagesHeaderProps): ReactNode {
  const { t } = useTranslation("images");
  const navigation = useNavigation();
  const galleryAction = {
    label: t("seeAll", { total: imageCount }),
    onPress: () => navigation.navigate("PatientImages", { patientId, cycleId }),
  };

  return (
    <View style={styles.header}>
      <SectionHeader
        title={t("title")}
        action={imageCount > 1 ? galleryAction : undefined}
      />
      {imageCount === 0 && (
        <Text variant="caption" color="textSecondary">
          {t("empty.cycle")}
        </Text>
      )}
    </View>
  );
}

interface CycleImageRowProps {
  readonly cycle: Cycle;
  readonly images: readonly DatedImage[];
  readonly columnCount: number;
}

export function CycleImageRow({
  cycle: { patientId, id: cycleId },
  images,
  columnCount,
}: CycleImageRowProps): ReactNode {
  const navigation = useNavigation();

  function openViewer(imageId: string): void {
    navigation.navigate("ImageViewer", { patientId, cycleId, imageId });
  }

  return (
    <View style={styles.row}>
      <TileRow columnCount={columnCount}>
        {images.map((image) => (
          <ImageThumbnail
            key={image.id}
            image={image}
            size="small"
            onPress={() => openViewer(image.id)}
          />
        ))}
      </TileRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingVertical: spacing.md },
  row: { paddingBottom: TILE_GAP },
});
