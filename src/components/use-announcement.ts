import { createContext, use, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";

/** True for content that is hidden from the screen reader, such as under the app lock. */
export const AnnouncementsMutedContext = createContext(false);

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isMuted = use(AnnouncementsMutedContext);
  const announceText = useEffectEvent((text: string) => {
    if (!isMuted) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => {
    if (message) announceText(message);
  }, [message]);
}
