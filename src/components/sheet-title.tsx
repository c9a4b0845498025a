import { type ReactNode, use, useEffect, useRef } from "react";
import {
  AccessibilityInfo,
  StyleSheet,
  type Text as NativeText,
} from "react-native";

import { durationsMs, spacing } from "../theme/tokens";
import { Text } from "./text";
import { AnnouncementsMutedContext } from "./use-announcement";

interface SheetTitleProps {
  readonly title: string;
}

/** Takes screen reader focus when it mounts, when `title` changes and when the app unlocks. */
export function SheetTitle({ title }: SheetTitleProps): ReactNode {
  const titleRef = useRef<NativeText>(null);
  const isMuted = use(AnnouncementsMutedContext);

  useEffect(() => {
    if (isMuted) return;
    // A transparent view cannot take focus, so this waits for the sheet's fade-in.
    const timeoutId = setTimeout(() => {
      if (titleRef.current === null) return;
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
    }, durationsMs.enter);
    return () => clearTimeout(timeoutId);
  }, [isMuted, title]);

  return (
    <Text ref={titleRef} role="heading" variant="heading" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingVertical: spacing.sm },
});
