import { buildImage } from "../../../../dev/fakes/row-factories";
import type { PatientImage } from "../../../core/records/record-types";
import { selectDefaultPair } from "../domain/comparison-pair";

/** The id of each image is its index in `views`. */
function selectPairIds(views: PatientImage["view"][], imageId?: string) {
  const images = views.map((view, index) => ({
    ...buildImage({ id: String(index), view }),
    date: "2027-01-05",
  }));
  const pair = selectDefaultPair(images, imageId);
  return pair && [pair.before.id, pair.after.id];
}

test("pairs the first and the latest image of the latest view", () => {
  expect(selectPairIds(["front", "left", "left", "front", "left"])).toEqual([
    "1",
    "4",
  ]);
});

test("skips a view that has one image", () => {
  expect(selectPairIds(["front", "front", "back"])).toEqual(["0", "1"]);
});

test("prefers a tagged view to untagged images", () => {
  expect(selectPairIds([null, "back", "back", null])).toEqual(["1", "2"]);
});

test("pairs the first and the latest image when no view has two", () => {
  expect(selectPairIds(["front", null, "back"])).toEqual(["0", "2"]);
});

test("compares a requested image with the first of its view", () => {
  expect(selectPairIds(["back", "left", "left", "left"], "2")).toEqual([
    "1",
    "2",
  ]);
});

test("compares a requested first image with the latest of its view", () => {
  expect(selectPairIds(["left", "left", "left", "back"], "0")).toEqual([
    "0",
    "2",
  ]);
});

test("returns null for one image", () => {
  expect(selectPairIds(["front"])).toBeNull();
});
