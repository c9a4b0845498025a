import type { LucideIcon } from "lucide-react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";

import type { Tone } from "../../../theme/colors";
import type { Outcome } from "../domain/compare-phases";

interface OutcomeAppearance {
  readonly tone: Tone;
  readonly icon?: LucideIcon;
}

export function getOutcomeAppearance(outcome: Outcome): OutcomeAppearance {
  switch (outcome) {
    case "improved":
      return { tone: "success", icon: ArrowUp };
    case "worsened":
      return { tone: "danger", icon: ArrowDown };
    default:
      return { tone: "neutral" };
  }
}
