export const MINUTE_MS = 60_000;

/** Returns UTC with three decimals, so that string order is time order. */
export function formatTimestamp(time: string | number): string {
  return new Date(time).toISOString();
}

export function capTimestamp(timestamp: string, maximumMs: number): string {
  return formatTimestamp(Math.min(Date.parse(timestamp), maximumMs));
}
