import type {
  ImageSource,
  Permissions,
} from "../../src/core/services/media-services";

type Access = "granted" | "denied";

export interface FakePermissions extends Permissions {
  setAccess(source: ImageSource, access: Access): void;
  getSettingsOpenCount(): number;
}

export function createFakePermissions(): FakePermissions {
  const accessBySource: Record<ImageSource, Access> = {
    camera: "granted",
    gallery: "granted",
  };
  let settingsOpenCount = 0;

  return {
    requestAccess: async (source) => accessBySource[source],
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    setAccess(source, access) {
      accessBySource[source] = access;
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
