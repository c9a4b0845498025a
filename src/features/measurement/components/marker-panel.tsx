import Eraser from "lucide-react-native/icons/eraser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RadioChips } from "../../../components/radio-chips";
import { IconButton } from "../../../components/icon-button";
import { Text } from "../../../components/text";
import { useFormatter } from "../../../i18n/use-formatter";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { TOOL_MARKER_IDS } from "../domain/markers";
import type { MarkerEditor } from "../hooks/use-marker-editor";
import { NudgeControls } from "./nudge-controls";

interface MarkerPanelProps {
  readonly editor: MarkerEditor;
}

/** The reading, and the buttons that select, move and remove markers. */
export function MarkerPanel({ editor }: MarkerPanelProps): ReactNode {
  const { t } = useTranslation("measurement");
  const { formatFixedDegrees } = useFormatter();
  const { isCompact } = useLayout();
  const { tool, isMeasured } = editor;
  const angle = formatFixedDegrees(editor.angleDeg);

  return (
    <>
      <View style={styles.row}>
        <View
          style={
            isCompact && tool === "angle"
              ? styles.stackedReading
              : styles.reading
          }
        >
          {tool === "angle" ? (
            <Text
              role="status"
              aria-label={t("reading", { angle })}
              variant="metric"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {angle}
            </Text>
          ) : (
            <Text variant="caption" color="textSecondary">
              {t("tools.plumbLine.hint")}
            </Text>
          )}
        </View>
        {tool === "angle" && (
          <RadioChips
            label={t("selectedMarker")}
            options={TOOL_MARKER_IDS.angle.map((id) => ({
              value: id,
              label: t(`markerLetters.${id}`),
            }))}
            value={editor.selectedId}
            onChange={editor.selectMarker}
          />
        )}
        <IconButton
          icon={Eraser}
          label={t(`tools.${tool}.remove`)}
          color="textSecondary"
          disabled={!isMeasured}
          onPress={editor.removeAnnotation}
        />
      </View>
      <NudgeControls onNudge={editor.saveMove} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -spacing.sm,
  },
  reading: { flex: 1 },
  stackedReading: { width: "100%" },
});
