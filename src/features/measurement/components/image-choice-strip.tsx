import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SectionHeader } from "../../../components/section-header";
import { Text } from "../../../components/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { ImageThumbnail } from "../../images/components/image-thumbnail";
import type { DatedImage } from "../../images/domain/image-selection";

const ITEM_WIDTH = 80;

interface ImageChoiceStripProps {
  readonly title: string;
  readonly images: readonly DatedImage[];
  readonly selectedId: string;
  readonly onSelect: (imageId: string) => void;
}

export function ImageChoiceStrip({
  title,
  images,
  selectedId,
  onSelect,
}: ImageChoiceStripProps): ReactNode {
  const { formatDate } = useFormatter();
  const width = ITEM_WIDTH * Math.max(useLayout().fontScale, 1);
  const selectedIndex = images.findIndex(({ id }) => id === selectedId);
  // The preceding image shows that the strip also scrolls back.
  const [initialIndex] = useState(Math.max(selectedIndex - 1, 0));

  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title}>
        <FlashList
          horizontal
          data={images}
          keyExtractor={({ id }) => id}
          initialScrollIndex={initialIndex}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: image }) => (
            <View style={[styles.item, { width }]}>
              <ImageThumbnail
                image={image}
                size="small"
                choice={{ role: "radio", isChecked: image.id === selectedId }}
                onPress={() => onSelect(image.id)}
              />
              <Text
                aria-hidden
                variant="footnote"
                color="textSecondary"
                align="center"
              >
                {formatDate(image.date)}
              </Text>
            </View>
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs, paddingRight: spacing.sm },
});
