import { countUnsentEntries, hasUnsentEntries } from "../domain/unsent-counts";

const EMPTY_QUEUE = { writes: [], uploads: [] };

test("edits, images, refusals and drafts are counted separately", () => {
  const queue = { writes: [{}, {}, {}], uploads: [{}, {}] };

  expect(countUnsentEntries(queue, [{ type: "refused-upload" }], 4)).toEqual({
    editCount: 3,
    imageCount: 2,
    refusalCount: 1,
    draftCount: 4,
  });
});

test("a conflict is not unsent", () => {
  const counts = countUnsentEntries(EMPTY_QUEUE, [{ type: "conflict" }], 0);

  expect(hasUnsentEntries(counts)).toBe(false);
});
