import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { useTheme } from "../../../theme/use-theme";
import type { ChartPath } from "../domain/chart-paths";

interface SvgPathsProps {
  readonly paths: readonly ChartPath[];
}

export function SvgPaths({ paths }: SvgPathsProps): ReactNode {
  const { colors } = useTheme();

  return paths.map((path, index) => (
    <Path
      // On iOS a path keeps its dashes when the prop is removed, so that change must remount it.
      key={`${index}/${path.dashArray ?? "solid"}`}
      d={path.d}
      fill={path.fill ? colors[path.fill] : "none"}
      stroke={colors[path.stroke]}
      strokeWidth={path.strokeWidth}
      strokeDasharray={path.dashArray}
      strokeLinejoin="round"
    />
  ));
}
