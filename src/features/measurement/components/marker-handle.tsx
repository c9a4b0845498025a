import Move from "lucide-react-native/icons/move";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../../components/icon";
import { Text } from "../../../components/text";
import type { ImagePoint } from "../../../core/records/record-types";
import { useFormatter } from "../../../i18n/use-formatter";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { radii, sizes, spacing } from "../../../theme/tokens";
import { HANDLE_SIZE } from "../domain/handle-layout";
import type { MarkerId } from "../domain/markers";
import { useDragResponder } from "../hooks/use-drag-responder";
import type { MarkerEditor } from "../hooks/use-marker-editor";

interface MarkerHandleProps {
  readonly id: MarkerId;
  readonly editor: MarkerEditor;
  /** In screen points. */
  readonly center: ImagePoint;
  /** Screen points per image pixel. */
  readonly scale: number;
}

/** Drags a marker from a distance, so that the finger never covers it. */
export function MarkerHandle({
  id,
  editor,
  center,
  scale,
}: MarkerHandleProps): ReactNode {
  const { t } = useTranslation("measurement");
  const { formatDecimal } = useFormatter();
  const styles = useStyles();
  const isSelected = editor.selectedId === id;
  const color = isSelected ? "photoBackground" : "onPhoto";
  const point = editor.markers[id];

  function convertToPixels({ x, y }: ImagePoint): ImagePoint {
    return { x: x / scale, y: y / scale };
  }

  const responderProps = useDragResponder({
    onTouch: () => editor.selectMarker(id),
    onDrag: (translation) => editor.previewMove(convertToPixels(translation)),
    onDrop: (translation) => editor.saveMove(convertToPixels(translation)),
    onCancel: () => editor.previewMove(null),
  });

  return (
    <View
      {...responderProps}
      accessible
      role="button"
      aria-label={t("markerPosition", {
        marker: t(`markers.${id}`),
        x: formatDecimal(point.x),
        y: formatDecimal(point.y),
      })}
      aria-selected={isSelected}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={() => editor.selectMarker(id)}
      style={[styles.target, { left: center.x, top: center.y }]}
    >
      <View style={[styles.handle, isSelected && styles.selected]}>
        {id === "plumbLine" ? (
          <Icon icon={Move} color={color} size={sizes.iconSmall} />
        ) : (
          <Text
            selectable={false}
            allowFontScaling={false}
            variant="section"
            color={color}
          >
            {t(`markerLetters.${id}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    padding: spacing.sm,
  },
  handle: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 2 * sizes.border,
    borderColor: colors.onPhoto,
    backgroundColor: colors.emphasis,
    pointerEvents: "none",
  },
  selected: { backgroundColor: colors.photoAccent },
}));
