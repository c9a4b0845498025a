import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

type OverlaysById = Readonly<Record<string, ReactNode>>;

const SetOverlaysContext = createContext<Dispatch<
  SetStateAction<OverlaysById>
> | null>(null);

/** Draws each mounted `Overlay` above `children`. Only the top layer reaches the screen reader. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlays, setOverlays] = useState<OverlaysById>({});
  const layers = Object.entries(overlays);

  return (
    <SetOverlaysContext value={setOverlays}>
      {/* Without collapsable, toggling aria-hidden would re-parent the native views. */}
      <View
        collapsable={false}
        aria-hidden={layers.length > 0}
        style={styles.content}
      >
        {children}
      </View>
      {layers.map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </SetOverlaysContext>
  );
}

/**
 * Renders `children` in the `OverlayHost`, so they read the host's contexts
 * and not the screen's.
 *
 * It replaces `Modal`, which is a presented view controller on iOS: while one
 * closes, a picker, mail composer or second modal fails to open. A `Modal`
 * would also stay above the app lock.
 */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const setOverlays = use(SetOverlaysContext);
  if (setOverlays === null) {
    throw new Error("Overlay must be rendered inside OverlayHost");
  }

  useLayoutEffect(() => {
    setOverlays((overlays) => ({ ...overlays, [id]: children }));
  }, [children, id, setOverlays]);

  useLayoutEffect(
    () => () => {
      setOverlays((overlays) => {
        const { [id]: removedOverlay, ...remainingOverlays } = overlays;
        return remainingOverlays;
      });
    },
    [id, setOverlays],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
