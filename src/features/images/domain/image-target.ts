import type { ImageReference } from "../../../core/images/image-locations";
import type { RecordTarget } from "../../../core/records/record-writes";

export function getImageTarget({
  patientId,
  id,
}: ImageReference): RecordTarget<"images"> {
  return { collection: "images", patientId, id };
}
