import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import Columns2 from "lucide-react-native/icons/columns-2";
import DraftingCompass from "lucide-react-native/icons/drafting-compass";
import Tag from "lucide-react-native/icons/tag";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import type { PatientImage } from "../../../core/records/record-types";
import { sizes, spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { TagsSheet } from "./tags-sheet";

interface ToolButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

function ToolButton({ icon, label, ...props }: ToolButtonProps): ReactNode {
  const minWidth = useLayout().isCompact ? "50%" : "25%";

  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, { minWidth }]}
    >
      <Icon icon={icon} color="photoAccent" size={sizes.iconLarge} />
      <Text variant="label" color="onPhoto" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface ViewerToolbarProps {
  readonly image: PatientImage;
  readonly canCompare: boolean;
  readonly isMagnified: boolean;
  readonly onZoomPress: () => void;
}

export function ViewerToolbar({
  image,
  canCompare,
  isMagnified,
  onZoomPress,
}: ViewerToolbarProps): ReactNode {
  const { t } = useTranslation("images");
  const navigation = useNavigation();
  const [taggingId, setTaggingId] = useState<string | null>(null);
  const params = { patientId: image.patientId, imageId: image.id };

  return (
    <View style={styles.toolbar}>
      <ToolButton
        icon={isMagnified ? ZoomOut : ZoomIn}
        label={t(isMagnified ? "viewer.zoomOut" : "viewer.zoomIn")}
        onPress={onZoomPress}
      />
      <ToolButton
        icon={Tag}
        label={t("viewer.tags")}
        onPress={() => setTaggingId(image.id)}
      />
      <ToolButton
        icon={DraftingCompass}
        label={t("viewer.measure")}
        onPress={() => navigation.navigate("ImageMeasurement", params)}
      />
      <ToolButton
        icon={Columns2}
        label={t("viewer.compare")}
        disabled={!canCompare}
        onPress={() => navigation.navigate("BeforeAfter", params)}
      />
      {taggingId === image.id && (
        <TagsSheet image={image} onClose={() => setTaggingId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    width: "100%",
    maxWidth: sizes.narrowWidth,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
  },
  button: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
