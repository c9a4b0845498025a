import { useRef } from "react";
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from "react-native";

import type { ImagePoint } from "../../../core/records/record-types";

/** A tap that slips by less than this many points moves nothing. */
const DRAG_THRESHOLD = 3;

/** A translation is in screen points, from where the touch began. */
interface DragCallbacks {
  readonly onTouch: () => void;
  readonly onDrag: (translation: ImagePoint) => void;
  readonly onDrop: (translation: ImagePoint) => void;
  readonly onCancel: () => void;
}

interface Drag {
  readonly touchId: string;
  readonly origin: ImagePoint;
  translation: ImagePoint | null;
}

/** Follows the finger that began the drag, and ignores any other. */
export function useDragResponder({
  onTouch,
  onDrag,
  onDrop,
  onCancel,
}: DragCallbacks): GestureResponderHandlers {
  const dragRef = useRef<Drag | null>(null);

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const { identifier: touchId, pageX: x, pageY: y } = nativeEvent;
    dragRef.current = { touchId, origin: { x, y }, translation: null };
    onTouch();
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const drag = dragRef.current;
    if (drag === null || drag.touchId !== nativeEvent.identifier) return;
    const x = nativeEvent.pageX - drag.origin.x;
    const y = nativeEvent.pageY - drag.origin.y;
    if (drag.translation === null && Math.hypot(x, y) < DRAG_THRESHOLD) return;
    drag.translation = { x, y };
    onDrag(drag.translation);
  }

  function handleRelease(): void {
    const translation = dragRef.current?.translation;
    if (translation) onDrop(translation);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderRelease: handleRelease,
    onResponderTerminate: onCancel,
  };
}
