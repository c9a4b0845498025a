import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "../../../components/section-header";
import { useContentPadding } from "../../../components/use-content-padding";
import { useFormatter } from "../../../i18n/use-formatter";
import { sizes, spacing } from "../../../theme/tokens";
import { buildGalleryRows, type GalleryRow } from "../domain/grid-rows";
import type { DatedImage } from "../domain/image-selection";
import { useColumnCount } from "../hooks/use-column-count";
import { ImageThumbnail } from "./image-thumbnail";
import { TILE_GAP, TileRow } from "./tile-row";

const MIN_TILE_WIDTH = 90;

interface ImageGalleryProps {
  /** Oldest first. */
  readonly images: readonly DatedImage[];
  readonly header: ReactElement | null;
  /** Makes each thumbnail a checkbox. */
  readonly isImageChecked?: (imageId: string) => boolean;
  readonly onImagePress: (imageId: string) => void;
}

/** A virtualised grid under date headings, for a wide `Screen`. */
export function ImageGallery({
  images,
  header,
  isImageChecked,
  onImagePress,
}: ImageGalleryProps): ReactNode {
  const { t } = useTranslation("images");
  const { formatDate } = useFormatter();
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const contentPadding = useContentPadding(sizes.wideWidth);

  function renderRow({ item: row }: { item: GalleryRow }): ReactElement {
    if (row.type === "date") {
      return (
        <View style={styles.heading}>
          <SectionHeader
            title={formatDate(row.date)}
            detail={t("imageCount", { count: row.count })}
          />
        </View>
      );
    }
    return (
      <View style={styles.row}>
        <TileRow columnCount={columnCount}>
          {row.images.map((image) => (
            <ImageThumbnail
              key={image.id}
              image={image}
              size="large"
              choice={
                isImageChecked && {
                  role: "checkbox",
                  isChecked: isImageChecked(image.id),
                }
              }
              onPress={() => onImagePress(image.id)}
            />
          ))}
        </TileRow>
      </View>
    );
  }

  return (
    <FlashList
      data={buildGalleryRows(images, columnCount)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.heading}
      // Otherwise a new date would be inserted above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  row: { paddingBottom: TILE_GAP },
});
