import type { Image, Session } from "../../src/core/api/generated/types.gen";
import { buildImage } from "../fakes/row-factories";
import type { DemoPatient, DemoSession } from "./demo-patient";
import { formatPastTimestamp, getDemoId } from "./demo-rows";
import { drawPortrait } from "./illustrations/portrait";
import { drawPosturePhoto } from "./illustrations/posture-photo";
import { drawSpineXRay } from "./illustrations/spine-x-ray";

const TREATMENT_MINUTES = 50;

export interface DemoImage {
  readonly row: Image;
  readonly svg: string;
}

export function buildPortrait(
  { appearance, hasPortrait }: DemoPatient,
  patientId: string,
  daysAgo: number,
): DemoImage | null {
  if (!appearance || !hasPortrait) return null;
  const row = buildImage({
    id: getDemoId(`${patientId}/portrait`),
    patientId,
    takenAt: formatPastTimestamp(daysAgo),
  });
  return { row, svg: drawPortrait(appearance) };
}

export function buildXRays(
  { xRays = [] }: DemoPatient,
  patientId: string,
): DemoImage[] {
  return xRays.map(({ daysAgo, cobbDeg }, index) => ({
    row: buildImage({
      id: getDemoId(`${patientId}/x-ray/${index}`),
      patientId,
      takenAt: formatPastTimestamp(daysAgo),
    }),
    svg: drawSpineXRay(cobbDeg),
  }));
}

export function buildSessionPhotos(
  { appearance }: DemoPatient,
  { photos = [], daysAgo }: DemoSession,
  session: Session,
): DemoImage[] {
  if (!appearance) return [];
  return photos.map(({ view, phase, deviation, isMeasured }, index) => {
    const { svg, ...measurements } = drawPosturePhoto(
      appearance,
      view,
      deviation,
    );
    const minutes = index + (phase === "post" ? TREATMENT_MINUTES : 0);
    const row = buildImage({
      id: getDemoId(`${session.id}/photo/${index}`),
      patientId: session.patientId,
      sessionId: session.id,
      takenAt: formatPastTimestamp(daysAgo, minutes),
      view,
      phase,
      ...(isMeasured ? measurements : {}),
    });
    return { row, svg };
  });
}
