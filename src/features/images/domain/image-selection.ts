import type {
  PatientImage,
  PatientRecords,
} from "../../../core/records/record-types";
import { toCalendarDate } from "../../../i18n/calendar-date";

export interface DatedImage extends PatientImage {
  /** The date of the image's session, or else the local date on which it was added. */
  readonly date: string;
}

/** Without either id, the scope is the whole patient. */
export interface ImageScope {
  readonly sessionId?: string;
  readonly cycleId?: string;
}

export function getScopeType({
  sessionId,
  cycleId,
}: ImageScope): "session" | "cycle" | "patient" {
  if (sessionId !== undefined) return "session";
  return cycleId === undefined ? "patient" : "cycle";
}

type ImageRecords = Pick<PatientRecords, "patient" | "sessions" | "images">;

function getSortKey({ date, takenAt, id }: DatedImage): string {
  return `${date} ${takenAt} ${id}`;
}

/** Returns the images in `scope`, oldest first. The profile photo is never among them. */
export function selectImages(
  { patient, sessions, images }: ImageRecords,
  { sessionId, cycleId }: ImageScope = {},
): DatedImage[] {
  const sessionsById = new Map(sessions.map((row) => [row.id, row]));

  return images
    .flatMap((image) => {
      const session = sessionsById.get(image.sessionId ?? "");
      if (image.storageKey === patient.photoKey) return [];
      if (sessionId !== undefined && session?.id !== sessionId) return [];
      if (cycleId !== undefined && session?.cycleId !== cycleId) return [];
      const date = session?.date ?? toCalendarDate(new Date(image.takenAt));
      return [{ ...image, date }];
    })
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

interface DateGroup {
  readonly date: string;
  readonly images: DatedImage[];
}

/** Returns the latest date first. `images` are oldest first, and stay so within a date. */
export function groupImagesByDate(images: readonly DatedImage[]): DateGroup[] {
  const groups: DateGroup[] = [];
  for (const image of images) {
    const [latestGroup] = groups;
    if (latestGroup?.date === image.date) latestGroup.images.push(image);
    else groups.unshift({ date: image.date, images: [image] });
  }
  return groups;
}

/** Returns the images in `scope` in the order of the grids and the viewer. */
export function selectDisplayedImages(
  records: ImageRecords,
  scope?: ImageScope,
): DatedImage[] {
  return groupImagesByDate(selectImages(records, scope)).flatMap(
    (group) => group.images,
  );
}

export interface ViewerPosition {
  readonly imageId: string | undefined;
  readonly index: number;
}

/** Follows the image when others are added or removed. Once it is deleted, its successor takes over. */
export function findViewedImage(
  images: readonly DatedImage[],
  { imageId, index }: ViewerPosition,
): DatedImage | undefined {
  return (
    images.find(({ id }) => id === imageId) ?? images[index] ?? images.at(-1)
  );
}
