import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "../../../components/chip";
import { SaveIndicator } from "../../../components/save-indicator";
import { Screen } from "../../../components/screen";
import { SegmentedControl } from "../../../components/segmented-control";
import { useContentPadding } from "../../../components/use-content-padding";
import { useImageUri } from "../../../core/images/image-hooks";
import type { PatientRecords } from "../../../core/records/record-types";
import { joinDetails } from "../../../i18n/text";
import { useFormatter } from "../../../i18n/use-formatter";
import type { StackScreenProps } from "../../../navigation/route-params";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { spacing } from "../../../theme/tokens";
import { useLayout } from "../../../theme/use-layout";
import { DeletedImageScreen } from "../../images/components/deleted-image-screen";
import {
  type DatedImage,
  selectImages,
} from "../../images/domain/image-selection";
import { PatientRecordsGate } from "../../patients/components/patient-records-gate";
import { formatFullName } from "../../patients/domain/patient-name";
import { CompensationAngleButtons } from "../components/compensation-angle-buttons";
import { MarkerPanel } from "../components/marker-panel";
import { MeasurementCanvas } from "../components/measurement-canvas";
import { calculateAngleDeg } from "../domain/angle";
import { type Tool, TOOL_MARKER_IDS, TOOLS } from "../domain/markers";
import { useMarkerEditor } from "../hooks/use-marker-editor";

// A new element would update the native header on every frame of a drag.
const HEADER_ACTION = <SaveIndicator />;

interface MeasurementProps {
  readonly records: PatientRecords;
  readonly image: DatedImage;
  readonly initialTool: Tool;
}

function Measurement({
  records,
  image,
  initialTool,
}: MeasurementProps): ReactNode {
  const { t } = useTranslation("measurement");
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const contentPadding = useContentPadding();
  const file = useImageUri(image, "full");
  const editor = useMarkerEditor(image, initialTool);
  const [hasGrid, setHasGrid] = useState(false);

  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.tools}>
        <SegmentedControl
          options={TOOLS.map((tool) => ({
            value: tool,
            label: t(`tools.${tool}.name`),
          }))}
          value={editor.tool}
          onChange={(tool) => editor.selectMarker(TOOL_MARKER_IDS[tool][0])}
        />
      </View>
      <Chip
        role="checkbox"
        label={t("grid")}
        icon={Grid3x3}
        isSelected={hasGrid}
        onPress={() => setHasGrid(!hasGrid)}
      />
    </View>
  );
  const controls = file.status === "ready" && (
    <>
      <MarkerPanel editor={editor} />
      {image.sessionId !== null && editor.tool === "angle" && (
        <CompensationAngleButtons
          records={records}
          sessionId={image.sessionId}
          angleDeg={calculateAngleDeg(image.anglePoints)}
          taggedPhase={image.phase}
        />
      )}
    </>
  );

  // With enlarged text, a fixed footer would leave no room for the photo, so the controls scroll.
  return (
    <Screen
      title={t("title")}
      subtitle={joinDetails([
        formatFullName(records.patient),
        formatDate(image.date),
      ])}
      headerAction={HEADER_ACTION}
      accessory={toolbar}
      footer={!isCompact && controls}
    >
      <MeasurementCanvas editor={editor} file={file} hasGrid={hasGrid} />
      {isCompact && (
        <ScrollView
          style={styles.panel}
          contentContainerStyle={[contentPadding, styles.panelContent]}
        >
          {controls}
        </ScrollView>
      )}
    </Screen>
  );
}

export function MeasurementScreen({
  route,
}: StackScreenProps<"ImageMeasurement">): ReactNode {
  const { t } = useTranslation("measurement");
  const { patientId, imageId, initialTool = "angle" } = route.params;

  return (
    <PatientRecordsGate patientId={patientId} title={t("title")}>
      {(records) => {
        const image = selectImages(records).find(({ id }) => id === imageId);
        if (!image) return <DeletedImageScreen title={t("title")} />;
        return (
          <Measurement
            records={records}
            image={image}
            initialTool={initialTool}
          />
        );
      }}
    </PatientRecordsGate>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  tools: { flexGrow: 1, minWidth: "65%" },
  panel: { flex: 1, backgroundColor: colors.surface },
  panelContent: { gap: spacing.sm },
}));
