import { type PropsWithChildren, type ReactNode, useLayoutEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { LaunchScreen } from "../../../components/launch-screen";
import { OverlayHost } from "../../../components/overlay";
import { AnnouncementsMutedContext } from "../../../components/use-announcement";
import { useAuth } from "../../../core/auth/auth-hooks";
import { usePreference } from "../../../core/preferences/use-preference";
import { ServicesContext } from "../../../core/services/services-context";
import { useDeferredSharing } from "../hooks/use-deferred-sharing";
import { LOCK_SETTING } from "../store/lock-preference";
import { LockScreen } from "./lock-screen";
import { useVerification } from "./verification-provider";

function SignedInGate({ children }: PropsWithChildren): ReactNode {
  const [setting] = usePreference(LOCK_SETTING);
  const { isVerified, backgroundStartMs } = useVerification();
  const isInBackground = backgroundStartMs !== null;
  // A resumed app draws its last frame before any code runs, so the cover goes up on leaving.
  const isCovered = setting === "enabled" && (!isVerified || isInBackground);
  // Android ignores a request to share from the background, with or without the lock.
  const services = useDeferredSharing(isCovered || isInBackground);

  useLayoutEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      {/* `display: none`, or a collapsable view, would recreate the native screens. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.covered]}
      >
        <ServicesContext value={services}>
          <AnnouncementsMutedContext value={isCovered}>
            {children}
          </AnnouncementsMutedContext>
        </ServicesContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayHost>
            {isVerified ? <LaunchScreen /> : <LockScreen />}
          </OverlayHost>
        </View>
      )}
    </>
  );
}

/** Hides `children` while the app is locked. They stay mounted, with their unsaved state. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const isSignedIn = useAuth().status === "signed-in";

  return isSignedIn ? <SignedInGate>{children}</SignedInGate> : children;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: "none" },
});
