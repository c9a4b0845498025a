import { countUnsentEntries, hasUnsentEntries } from "../domain/unsent-counts";

const EMPTY_QUEUE = { writes: [], uploads: [] };

test("edits, images and refusals are counted separately", () => {
  const queue = { writes: [{}, {}, {}], uploads: [{}, {}] };

  expect(countUnsentEntries(queue, [{ type: "refused-upload" }])).toEqual({
    editCount: 3,
    imageCount: 2,
    refusalCount: 1,
  });
});

test("a conflict is not unsent", () => {
  const counts = countUnsentEntries(EMPTY_QUEUE, [{ type: "conflict" }]);

  expect(hasUnsentEntries(counts)).toBe(false);
});
