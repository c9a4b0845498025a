import type { Permissions } from "../../../src/core/services/media-services";
import { hasCondition } from "../device-conditions";
import { showSystemDialog } from "../system-dialog";

export function createPermissions(): Permissions {
  return {
    async requestAccess() {
      return hasCondition("permission-denied") ? "denied" : "granted";
    },
    async openSystemSettings() {
      void showSystemDialog({
        title: "System settings",
        actions: { close: "Done" },
        children: <p>A phone opens the permissions of Aplomb here.</p>,
      });
    },
  };
}
