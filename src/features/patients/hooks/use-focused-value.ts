import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/**
 * Returns `value` as it was when the screen last had focus. Covered screens stay
 * mounted, and would otherwise render again for each tap of an assessment.
 */
export function useFocusedValue<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);

  return isFocused ? value : focusedValue;
}
