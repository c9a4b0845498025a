import { endOfDay } from "date-fns/endOfDay";
import { useCallback, useSyncExternalStore } from "react";

import type { Clock } from "../core/services/device-services";
import { useServices } from "../core/services/services-context";
import { toCalendarDate } from "./calendar-date";

function getMsUntilMidnight(clock: Clock): number {
  const currentTime = clock.getCurrentTime();
  return endOfDay(currentTime).getTime() + 1 - currentTime.getTime();
}

/** Returns the device's date as `YYYY-MM-DD`. Each call holds a timer, so call it once per screen. */
export function useToday(): string {
  const { appLifecycle, clock } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer = setTimeout(refreshDate, getMsUntilMidnight(clock));
      // Timers are suspended in the background, so each lifecycle change reschedules.
      const unsubscribe = appLifecycle.subscribe(refreshDate);

      function refreshDate(): void {
        clearTimeout(timer);
        timer = setTimeout(refreshDate, getMsUntilMidnight(clock));
        onChange();
      }

      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [appLifecycle, clock],
  );

  return useSyncExternalStore(subscribe, () =>
    toCalendarDate(clock.getCurrentTime()),
  );
}
