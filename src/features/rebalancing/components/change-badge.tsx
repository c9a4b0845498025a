import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "../../../components/badge";
import type { MetricComparison } from "../domain/compare-phases";
import { useComparisonFormatter } from "../hooks/use-comparison-formatter";
import { getOutcomeAppearance } from "./outcome-appearance";

interface ChangeBadgeProps {
  readonly comparison: MetricComparison;
}

/** Renders nothing when `comparison` has no percentage. */
export function ChangeBadge({ comparison }: ChangeBadgeProps): ReactNode {
  const { formatChange, describeChange } = useComparisonFormatter();
  if (comparison.percent === null) return null;

  return (
    <View accessible aria-label={describeChange(comparison)}>
      <Badge
        label={formatChange(comparison)}
        {...getOutcomeAppearance(comparison.outcome)}
      />
    </View>
  );
}
