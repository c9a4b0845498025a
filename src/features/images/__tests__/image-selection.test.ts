import {
  buildImage,
  buildPatient,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { buildGalleryRows } from "../domain/grid-rows";
import {
  findViewedImage,
  selectDisplayedImages,
  selectImages,
} from "../domain/image-selection";

const records = {
  patient: buildPatient({ photoKey: "portrait.jpg" }),
  sessions: [
    buildSession({ id: "march", cycleId: "cervical", date: "2026-03-02" }),
    buildSession({ id: "january", cycleId: "lumbar", date: "2027-01-05" }),
  ],
  images: [
    buildImage({ id: "january-2", sessionId: "january" }),
    buildImage({ id: "portrait" }),
    buildImage({
      id: "x-ray",
      takenAt: new Date("2026-06-30T23:30").toISOString(),
    }),
    buildImage({ id: "january-1", sessionId: "january" }),
    buildImage({ id: "march-1", sessionId: "march" }),
  ],
};

function getIds(images: readonly { id: string }[]) {
  return images.map(({ id }) => id);
}

describe("selectImages", () => {
  test.each([
    [{}, ["march-1", "x-ray", "january-1", "january-2"]],
    [{ cycleId: "cervical" }, ["march-1"]],
    [{ sessionId: "january" }, ["january-1", "january-2"]],
  ])("returns scope %j oldest first", (scope, expectedIds) => {
    expect(getIds(selectImages(records, scope))).toEqual(expectedIds);
  });

  test("dates an image by its session, whenever it was added", () => {
    expect(selectImages(records)[0]?.date).toBe("2026-03-02");
  });

  test("dates an image without a session by the local day", () => {
    expect(selectImages(records)[1]?.date).toBe("2026-06-30");
  });
});

test("the displayed order is the latest date first, and as added within a date", () => {
  expect(getIds(selectDisplayedImages(records))).toEqual([
    "january-1",
    "january-2",
    "x-ray",
    "march-1",
  ]);
});

test("the gallery wraps a date's images into rows under its heading", () => {
  const images = selectImages(records, { sessionId: "january" });

  expect(buildGalleryRows(images, 1)).toMatchObject([
    { type: "date", date: "2027-01-05", count: 2 },
    { type: "images", images: [{ id: "january-1" }] },
    { type: "images", images: [{ id: "january-2" }] },
  ]);
});

test.each([
  ["the image at its new index", { imageId: "x-ray", index: 3 }, "x-ray"],
  ["a deleted image's successor", { imageId: "gone", index: 2 }, "january-1"],
  ["the new last image", { imageId: "gone", index: 4 }, "january-2"],
])("findViewedImage returns %s", (_case, position, expectedId) => {
  expect(findViewedImage(selectImages(records), position)?.id).toBe(expectedId);
});
