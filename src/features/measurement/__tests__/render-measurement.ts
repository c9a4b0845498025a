import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { openScreen } from "../../../../dev/testing/render-app";
import type { SignedInOptions } from "../../../../dev/testing/signed-in-environment";
import type { ImagePoint } from "../../../core/records/record-types";
import {
  buildSessionImage,
  patientId,
  renderWithPatient,
} from "../../images/__tests__/render-images";

/** Builds an image whose stored angle is 36.9°. */
export function buildMeasuredImage(
  overrides: Parameters<typeof buildSessionImage>[0] = {},
) {
  return buildSessionImage({
    anglePoints: [
      { x: 900, y: 500 },
      { x: 500, y: 500 },
      { x: 900, y: 800 },
    ],
    ...overrides,
  });
}

function getPhoto() {
  return screen.getByRole("img", { name: /^Image of/ });
}

export function getHandle(name: string) {
  return getButton(new RegExp(`^${name},`));
}

export function getReading() {
  return screen.getByRole("status", { name: /^Angle:/ });
}

/** By default a 1536 × 2048 image is drawn at a quarter of its size. */
export async function renderMeasurement(
  image: ReturnType<typeof buildSessionImage>,
  {
    windowWidth = 390,
    canvasHeight = 512,
    rows,
    ...options
  }: SignedInOptions & { canvasHeight?: number } = {},
) {
  const app = await renderWithPatient({
    ...options,
    windowWidth,
    rows: { ...rows, images: [image] },
  });
  await openScreen("ImageMeasurement", { patientId, imageId: image.id });
  const layout = { width: windowWidth, height: canvasHeight };
  await applyExternalChange(() =>
    fireEvent(getPhoto(), "layout", { nativeEvent: { layout } }),
  );
  return app;
}

export function fireTouch(
  handleName: string,
  phase: "Grant" | "Move" | "Release" | "Terminate",
  { x = 0, y = 0, identifier = 1 } = {},
) {
  const nativeEvent = { identifier, pageX: x, pageY: y };
  return applyExternalChange(() =>
    fireEvent(getHandle(handleName), `responder${phase}`, { nativeEvent }),
  );
}

/** `translation` is in screen points. */
export async function dragHandle(name: string, translation: ImagePoint) {
  await fireTouch(name, "Grant");
  await fireTouch(name, "Move", translation);
  await fireTouch(name, "Release", translation);
}

/** Drags a marker to where the photo shows `pixel`, on a screen with three touch positions per point. */
export async function dragToPixel(
  name: string,
  pixel: ImagePoint,
  imageWidth: number,
) {
  const label: string = getHandle(name).props["aria-label"];
  const [x, y] = label.replaceAll(",", "").match(/[\d.]+/g) ?? [];
  const scale = StyleSheet.flatten(getPhoto().props.style).width / imageWidth;
  await dragHandle(name, {
    x: Math.round((pixel.x - Number(x)) * scale * 3) / 3,
    y: Math.round((pixel.y - Number(y)) * scale * 3) / 3,
  });
}
