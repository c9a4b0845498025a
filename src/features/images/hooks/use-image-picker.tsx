import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "../../../components/action-sheet";
import { useShowToast } from "../../../components/toast-provider";
import type {
  ImageSource,
  PickImagesResult,
} from "../../../core/services/media-services";
import { useServices } from "../../../core/services/services-context";
import { PermissionSheet } from "../components/permission-sheet";

export type PickedImages = Extract<PickImagesResult, { status: "picked" }>;

/** Android may kill the app between these two calls. */
export interface PickerCallbacks {
  /** Awaited before the camera or the gallery opens. */
  readonly onPickerOpen?: () => Promise<unknown>;
  /** Called when it returns, with any result. */
  readonly onPickerClose?: () => unknown;
}

interface ImagePickerOptions extends PickerCallbacks {
  readonly title: string;
  readonly allowsMultiple: boolean;
  /** Takes ownership of the temporary files at `uris`, and must delete them. */
  readonly onPick: (images: PickedImages) => unknown;
}

interface ImagePickerFlow {
  /** Asks for the source, then for its permission, then opens it. */
  readonly openPicker: () => void;
  readonly pickerSheet: ReactNode;
}

const SOURCES = [
  { source: "camera", icon: Camera },
  { source: "gallery", icon: Images },
] as const;

export function useImagePicker({
  title,
  allowsMultiple,
  onPick,
  onPickerOpen,
  onPickerClose,
}: ImagePickerOptions): ImagePickerFlow {
  const { t } = useTranslation("images");
  const { imagePicker, permissions } = useServices();
  const showToast = useShowToast();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);

  async function requestImages(source: ImageSource): Promise<PickImagesResult> {
    const access = await permissions.requestAccess(source);
    if (access === "denied") return { status: "denied" };
    await onPickerOpen?.();
    return imagePicker
      .pickImages({ source, allowsMultiple })
      .finally(onPickerClose);
  }

  async function pickImages(source: ImageSource): Promise<void> {
    // A native error has no cause that the user can act on, beyond trying again.
    const result = await requestImages(source).catch((): PickImagesResult => ({
      status: "failed",
    }));
    if (result.status === "picked") await onPick(result);
    if (result.status === "denied") setDeniedSource(source);
    if (result.status === "failed") {
      showToast({ message: t(`pickerFailed.${source}`) });
    }
  }

  const pickerSheet = (
    <>
      {isChoosingSource && (
        <ActionSheet
          title={title}
          actions={SOURCES.map(({ source, icon }) => ({
            label: t(`sources.${source}`),
            icon,
            onPress: () => pickImages(source),
          }))}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
      {deniedSource && (
        <PermissionSheet
          source={deniedSource}
          onClose={() => setDeniedSource(null)}
        />
      )}
    </>
  );

  return { openPicker: () => setIsChoosingSource(true), pickerSheet };
}
