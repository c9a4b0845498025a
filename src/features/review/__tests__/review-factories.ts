import { buildListItem } from "../../../../dev/fakes/row-factories";
import type { RefusedEditItem } from "../../../core/review/review-items";
import { createI18n } from "../../../i18n/create-i18n";
import { createFormatter } from "../../../i18n/formatter";
import {
  DESCRIPTION_NAMESPACES,
  type DescriptionContext,
} from "../domain/description-context";

export function buildDescriptionContext(
  overrides: Partial<DescriptionContext> = {},
): DescriptionContext {
  const i18n = createI18n("en");
  return {
    t: i18n.getFixedT(null, DESCRIPTION_NAMESPACES),
    i18n,
    formatter: createFormatter("en-GB", i18n.t),
    listItems: [
      buildListItem({ id: "lumbar", name: "Lumbar", order: 1024 }),
      buildListItem({ id: "hip", name: "Hip", order: 2048 }),
      buildListItem({ id: "seated", kind: "position", name: "Seated" }),
      buildListItem({
        id: "knees",
        kind: "posture",
        name: "Locked knees",
        archived: true,
      }),
    ],
    recordId: "record",
    ...overrides,
  };
}

export function buildRefusedEdit(
  overrides: Partial<RefusedEditItem> = {},
): RefusedEditItem {
  return {
    type: "refused-edit",
    id: "entry",
    occurredAt: "2027-01-09T10:00:00.000Z",
    collection: "patients",
    recordId: "record",
    record: { id: "record" },
    patientId: "patient",
    patientName: { firstName: "Giulia", lastName: "Marchetti" },
    values: {},
    reason: "invalid",
    detail: null,
    ...overrides,
  };
}
