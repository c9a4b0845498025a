import type { Locator } from "@playwright/test";

import type { ImageView } from "../demo-data/illustrations/posture-photo";
import { drawPosturePhoto } from "../demo-data/illustrations/posture-photo";
import { renderJpeg } from "../demo-data/illustrations/render-jpeg";

const APPEARANCE = {
  skinColor: "#E3B594",
  hairColor: "#4A3226",
  hairStyle: "bun",
  topColor: "#3F7F8C",
} as const;

/** Returns a JPEG of a drawn figure. */
export function createPhoto(view: ImageView): Promise<Buffer> {
  return renderJpeg(drawPosturePhoto(APPEARANCE, view, 0.5).svg);
}

/** Presses `control`, which opens the camera or the gallery, and picks `jpegs` there. */
export async function pickImages(
  control: Locator,
  jpegs: readonly Uint8Array[],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent("filechooser"),
    control.click(),
  ]);
  await fileChooser.setFiles(
    jpegs.map((jpeg, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: "image/jpeg",
      buffer: Buffer.from(jpeg),
    })),
  );
}
