import { AccessibilityInfo } from "react-native";

/** Adds `sendAccessibilityEvent`, which react-native-web lacks. A browser's screen reader follows DOM focus. */
export function emulateAccessibilityEvents(): void {
  AccessibilityInfo.sendAccessibilityEvent = (element, eventType) => {
    if (eventType !== "focus" || !(element instanceof HTMLElement)) return;
    // On a phone, screen reader focus never blurs a text input.
    if (document.activeElement?.matches("input, textarea")) return;
    element.tabIndex = -1;
    element.style.outline = "none";
    element.focus({ preventScroll: true });
  };
}
