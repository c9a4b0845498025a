import { buildListItem } from "../../../../dev/fakes/row-factories";
import { findChoiceError } from "../domain/choice-error";
import { buildDescriptionContext } from "./review-factories";

const DUPLICATE_MESSAGE = "“Lumbar” is already in this list.";

test.each([
  [{ name: "Low back" }, { name: "lumbar" }, DUPLICATE_MESSAGE],
  [{ name: "Lumbar", deleted: true }, { deleted: false }, DUPLICATE_MESSAGE],
  [{ name: "Lumbar", archived: true }, { archived: false }, DUPLICATE_MESSAGE],
  [{ name: "Low back" }, { name: "Sacrum" }, null],
  [{ name: "Low back", deleted: true }, { name: "Lumbar" }, null],
  [{ name: "Seated", kind: "position" }, { name: "Lumbar" }, null],
  [{ name: "Lumbar" }, { order: 512 }, null],
])(
  "beside the body area Lumbar, changing %j to %j gives %j",
  (currentValues, discardedValues, expectedError) => {
    const item = buildListItem(currentValues);
    const listItems = [item, buildListItem({ name: "Lumbar" })];
    const fields = Object.entries(discardedValues).map(
      ([field, discardedValue]) => ({ field, discardedValue }),
    );

    const error = findChoiceError(
      fields,
      buildDescriptionContext({ listItems, recordId: item.id }),
    );

    expect(error).toBe(expectedError);
  },
);
