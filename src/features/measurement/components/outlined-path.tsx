import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { useTheme } from "../../../theme/use-theme";

const STROKES = {
  angle: { color: "photoAccent", width: 2, outlineWidth: 4, opacity: 1 },
  guide: { color: "onPhoto", width: 1.25, outlineWidth: 2.5, opacity: 1 },
  grid: { color: "onPhoto", width: 0.5, outlineWidth: 1.25, opacity: 0.4 },
} as const;
const DASH_PATTERN = [6, 6];

interface OutlinedPathProps {
  readonly path: string;
  readonly variant: keyof typeof STROKES;
  readonly isDashed?: boolean;
}

/** A light line with a dark outline, which shows on a white wall and on an X-ray. */
export function OutlinedPath({
  path,
  variant,
  isDashed = false,
}: OutlinedPathProps): ReactNode {
  const { colors } = useTheme();
  const { color, width, outlineWidth, opacity } = STROKES[variant];

  return (
    <G
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeOpacity={opacity}
    >
      <Path d={path} stroke={colors.photoScrim} strokeWidth={outlineWidth} />
      <Path
        d={path}
        stroke={colors[color]}
        strokeWidth={width}
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      />
    </G>
  );
}
