import type { Formatter } from "./formatter";
import { useLocale } from "./locale-provider";

export function useFormatter(): Formatter {
  return useLocale().formatter;
}
