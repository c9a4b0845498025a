import { calculateExamLayout } from "../domain/exam-layout";

test("a 390-point phone shows the figure at full size", () => {
  expect(calculateExamLayout(358, 1)).toEqual({
    isStacked: false,
    hasInlineCheck: true,
    figureColumnWidth: 110,
    figureScale: 1,
  });
});

test("a 320-point phone keeps a smaller figure", () => {
  expect(calculateExamLayout(288, 1)).toEqual({
    isStacked: false,
    hasInlineCheck: false,
    figureColumnWidth: 84,
    figureScale: 0.84,
  });
});

test.each([
  [358, true],
  [640, false],
])(
  "with 200%% text in %d points, isStacked is %s",
  (contentWidth, expected) => {
    expect(calculateExamLayout(contentWidth, 2).isStacked).toBe(expected);
  },
);
