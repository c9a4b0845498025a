import { useLayoutEffect, useMemo, useState } from "react";

import type { Services } from "../../../core/services/services";
import { useServices } from "../../../core/services/services-context";
import { createBarrier } from "../domain/barrier";

/**
 * Returns services whose share sheet and mail composer wait while `isDeferred`.
 * The system draws both above the lock screen, where a report or an export
 * that finished late would be readable. Calls still waiting at unmount never run.
 */
export function useDeferredSharing(isDeferred: boolean): Services {
  const services = useServices();
  const [barrier] = useState(createBarrier);

  useLayoutEffect(() => {
    if (isDeferred) return;
    barrier.open();
    return barrier.close;
  }, [barrier, isDeferred]);

  return useMemo(
    () => ({
      ...services,
      shareSheet: {
        async shareFile(file) {
          await barrier.waitUntilOpen();
          return services.shareSheet.shareFile(file);
        },
      },
      mailComposer: {
        async composeMail(draft) {
          await barrier.waitUntilOpen();
          return services.mailComposer.composeMail(draft);
        },
      },
    }),
    [barrier, services],
  );
}
