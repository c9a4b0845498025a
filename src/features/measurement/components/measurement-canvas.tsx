import type { ReactNode } from "react";
import { View } from "react-native";

import type { ImageUriState } from "../../../core/images/image-hooks";
import { createThemedStyles } from "../../../theme/create-themed-styles";
import { FullImage } from "../../images/components/full-image";
import { useViewSize } from "../../images/hooks/use-view-size";
import { buildMarkerPath } from "../domain/guide-paths";
import { addPoints, layOutHandles } from "../domain/handle-layout";
import { fitImage, projectPoint } from "../domain/image-frame";
import { TOOL_MARKER_IDS } from "../domain/markers";
import type { MarkerEditor } from "../hooks/use-marker-editor";
import { AngleHint } from "./angle-hint";
import { AnnotationOverlay } from "./annotation-overlay";
import { Loupe } from "./loupe";
import { MarkerHandle } from "./marker-handle";
import { OutlinedPath } from "./outlined-path";

interface MeasurementCanvasProps {
  readonly editor: MarkerEditor;
  readonly file: ImageUriState;
  readonly hasGrid: boolean;
}

export function MeasurementCanvas({
  editor,
  file,
  hasGrid,
}: MeasurementCanvasProps): ReactNode {
  const styles = useStyles();
  const [viewport, handleLayout] = useViewSize();
  const { previewImage, markers, savedMarkers } = editor;
  const frame = fitImage(previewImage, viewport);

  // The saved positions decide the layout, so a handle keeps its side during a drag.
  const handles = layOutHandles(
    TOOL_MARKER_IDS[editor.tool].map((id) => ({
      id,
      point: projectPoint(savedMarkers[id], frame),
    })),
    viewport,
  ).map(({ id, handleOffset }) => {
    const point = projectPoint(markers[id], frame);
    return { id, point, center: addPoints(point, handleOffset) };
  });
  const selectedHandle = handles.find(({ id }) => id === editor.selectedId);

  return (
    <View onLayout={handleLayout} style={styles.canvas}>
      <FullImage date={previewImage.date} file={file} frame={frame}>
        <AnnotationOverlay
          image={previewImage}
          frame={frame}
          hasGrid={hasGrid}
          isAngleMeasured={editor.angleDeg !== null}
        >
          {handles.map(({ id, point, center }) => (
            <OutlinedPath
              key={id}
              path={buildMarkerPath(point, center)}
              variant="guide"
            />
          ))}
        </AnnotationOverlay>
        {!editor.hasStarted && !editor.isMeasured && <AngleHint />}
        {editor.hasStarted && selectedHandle && file.status === "ready" && (
          <Loupe
            uri={file.uri}
            frame={frame}
            point={markers[selectedHandle.id]}
            handleCenter={selectedHandle.center}
          />
        )}
        {handles.map(({ id, center }) => (
          <MarkerHandle
            key={id}
            id={id}
            editor={editor}
            center={center}
            scale={frame.scale}
          />
        ))}
      </FullImage>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: {
    flex: 1,
    minHeight: "55%",
    overflow: "hidden",
    backgroundColor: colors.photoBackground,
  },
}));
