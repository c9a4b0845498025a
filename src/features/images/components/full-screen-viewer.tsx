import { useIsFocused, useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { IconButton } from "../../../components/icon-button";
import { StatusBanners } from "../../../components/status-banners";
import { Text } from "../../../components/text";
import { ToastOutlet } from "../../../components/toast-outlet";
import { useAnnouncement } from "../../../components/use-announcement";
import { useFormatter } from "../../../i18n/use-formatter";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { spacing } from "../../../theme/tokens";
import type { DatedImage } from "../domain/image-selection";
import { useViewSize } from "../hooks/use-view-size";
import { DeleteImageButton } from "./delete-image-button";
import { ImagePager } from "./image-pager";
import { MagnifiedImage } from "./magnified-image";
import { ViewerBar } from "./viewer-bar";
import { ViewerCaption } from "./viewer-caption";
import { ViewerToolbar } from "./viewer-toolbar";

interface FullScreenViewerProps {
  readonly images: readonly DatedImage[];
  /** The current element of `images`. */
  readonly image: DatedImage;
  readonly canCompare: boolean;
  readonly onIndexChange: (index: number) => void;
}

export function FullScreenViewer({
  images,
  image,
  canCompare,
  onIndexChange,
}: FullScreenViewerProps): ReactNode {
  const { t } = useTranslation(["images", "common"]);
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [viewport, handleLayout] = useViewSize();
  const [isMagnified, setIsMagnified] = useState(false);
  const [jumpCount, setJumpCount] = useState(0);
  const index = images.indexOf(image);
  const position = t("viewer.position", {
    position: index + 1,
    total: images.length,
  });
  const pagerKey = [jumpCount, viewport.height, ...images.map(({ id }) => id)];
  useAnnouncement(position);

  function jumpToIndex(nextIndex: number): void {
    setJumpCount(jumpCount + 1);
    onIndexChange(nextIndex);
  }

  function closeViewer(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ViewerBar
        leading={
          <IconButton
            icon={X}
            label={t("common:actions.close")}
            color="onPhoto"
            onPress={closeViewer}
          />
        }
        trailing={
          <DeleteImageButton
            image={image}
            onDelete={images.length === 1 ? closeViewer : undefined}
          />
        }
      >
        <Text role="heading" variant="section" color="onPhoto" align="center">
          {formatDate(image.date)}
        </Text>
        <Text variant="caption" color="onPhoto">
          {position}
        </Text>
      </ViewerBar>
      <StatusBanners paddingHorizontal={spacing.lg} />
      <View onLayout={handleLayout} style={styles.viewport}>
        {isMagnified ? (
          <MagnifiedImage image={image} viewport={viewport} />
        ) : (
          <ImagePager
            key={pagerKey.join()}
            images={images}
            initialIndex={index}
            onIndexChange={onIndexChange}
            onSwipeDown={closeViewer}
          />
        )}
        {isFocused && <ToastOutlet bottomOffset={0} />}
      </View>
      <ViewerCaption
        image={image}
        index={index}
        imageCount={images.length}
        onIndexChange={jumpToIndex}
      />
      <ViewerToolbar
        image={image}
        canCompare={canCompare}
        isMagnified={isMagnified}
        onZoomPress={() => setIsMagnified(!isMagnified)}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  viewport: { flex: 1 },
}));
