import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "../../../components/toast-provider";
import { useRecordActions } from "../../../core/records/record-hooks";
import type { ImagePoint } from "../../../core/records/record-types";
import type { DatedImage } from "../../images/domain/image-selection";
import { getImageTarget } from "../../images/domain/image-target";
import { calculateAngleDeg } from "../domain/angle";
import {
  buildAnnotation,
  getMarkers,
  type MarkerId,
  type Markers,
  movePoint,
  type Tool,
  TOOL_FIELDS,
  TOOL_MARKER_IDS,
} from "../domain/markers";

/** Positions and offsets are in image pixels. An offset applies to the selected marker's saved position. */
export interface MarkerEditor {
  readonly tool: Tool;
  readonly selectedId: MarkerId;
  readonly savedMarkers: Markers;
  /** `savedMarkers` with the drag in progress. */
  readonly markers: Markers;
  /** The image with the current tool's annotation at `markers`. */
  readonly previewImage: DatedImage;
  /** False while the current tool shows its initial positions, which are not a measurement. */
  readonly isMeasured: boolean;
  /** True once the user has selected or moved a marker. */
  readonly hasStarted: boolean;
  readonly angleDeg: number | null;
  readonly selectMarker: (id: MarkerId) => void;
  /** Null cancels the drag. */
  readonly previewMove: (offset: ImagePoint | null) => void;
  readonly saveMove: (offset: ImagePoint) => void;
  readonly removeAnnotation: () => void;
}

export function useMarkerEditor(
  image: DatedImage,
  initialTool: Tool,
): MarkerEditor {
  const { t } = useTranslation("measurement");
  const actions = useRecordActions();
  const showToast = useShowToast();
  const [chosenId, setChosenId] = useState<MarkerId | null>(null);
  const [dragOffset, setDragOffset] = useState<ImagePoint | null>(null);
  const [plumbMarkerY, setPlumbMarkerY] = useState<number | null>(null);

  const selectedId = chosenId ?? TOOL_MARKER_IDS[initialTool][0];
  const tool = selectedId === "plumbLine" ? "plumbLine" : "angle";
  const field = TOOL_FIELDS[tool];
  const target = getImageTarget(image);
  const savedMarkers = getMarkers(image, plumbMarkerY);

  function applyOffset(offset: ImagePoint): Markers {
    const point = movePoint(savedMarkers[selectedId], offset, image);
    return { ...savedMarkers, [selectedId]: point };
  }

  function saveMove(offset: ImagePoint): void {
    const movedMarkers = applyOffset(offset);
    setChosenId(selectedId);
    setDragOffset(null);
    setPlumbMarkerY(movedMarkers.plumbLine.y);
    void actions.updateRecord(target, buildAnnotation(tool, movedMarkers));
  }

  function removeAnnotation(): void {
    void actions.updateRecord(target, { [field]: null });
    showToast({
      message: t(`tools.${tool}.removed`),
      onUndo: () => actions.updateRecord(target, { [field]: image[field] }),
    });
  }

  const markers = dragOffset ? applyOffset(dragOffset) : savedMarkers;
  const previewImage = { ...image, ...buildAnnotation(tool, markers) };
  const measuredImage = dragOffset ? previewImage : image;

  return {
    tool,
    selectedId,
    savedMarkers,
    markers,
    previewImage,
    isMeasured: measuredImage[field] !== null,
    hasStarted: chosenId !== null,
    angleDeg: calculateAngleDeg(measuredImage.anglePoints),
    selectMarker: setChosenId,
    previewMove: setDragOffset,
    saveMove,
    removeAnnotation,
  };
}
