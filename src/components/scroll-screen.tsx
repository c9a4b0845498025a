import type { ReactNode } from "react";

import { Screen, type ScreenProps } from "./screen";
import { ScrollContent } from "./scroll-content";

/** A `Screen` for cards or a form. */
export function ScrollScreen({
  children,
  ...screenProps
}: ScreenProps): ReactNode {
  return (
    <Screen {...screenProps}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
