import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { lightColors } from "../theme/colors";

interface LogoProps {
  readonly size: number;
}

/** The app icon, which keeps its colours in the dark scheme. */
export function Logo({ size }: LogoProps): ReactNode {
  const { primary, onPrimary, emphasisAccent } = lightColors;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={primary} />
      <Path
        d="M14 50 32 13l18 37"
        fill="none"
        stroke={onPrimary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M32 18v20" stroke={emphasisAccent} strokeWidth={2} />
      <Path d="M32 52l-4.6-8.5a5.2 5.2 0 1 1 9.2 0z" fill={emphasisAccent} />
    </Svg>
  );
}
