import type { ReactNode } from "react";

import { useFormatter } from "../i18n/use-formatter";
import type { Tone } from "../theme/colors";
import { Badge } from "./badge";

interface CountPillProps {
  readonly count: number;
  readonly tone?: Tone;
}

/** Renders nothing for a `count` of 0. */
export function CountPill({
  count,
  tone = "primary",
}: CountPillProps): ReactNode {
  const { formatDecimal } = useFormatter();

  return count > 0 && <Badge label={formatDecimal(count)} tone={tone} />;
}
