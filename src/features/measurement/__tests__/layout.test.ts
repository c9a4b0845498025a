import fc from "fast-check";

import { buildGridPath } from "../domain/guide-paths";
import { addPoints, layOutHandles } from "../domain/handle-layout";
import { cropImage, fitImage, projectPoint } from "../domain/image-frame";

const PORTRAIT = { width: 1500, height: 2000 };
const LANDSCAPE = { width: 2000, height: 1000 };
const VIEWPORT = { width: 400, height: 400 };

test.each([
  ["portrait", PORTRAIT, { x: 150, y: 100 }],
  ["landscape", LANDSCAPE, { x: 100, y: 200 }],
])(
  "a pixel of a fitted %s image is offset by the margin",
  (_case, image, expectedPoint) => {
    const frame = fitImage(image, VIEWPORT);

    expect(projectPoint({ x: 500, y: 500 }, frame)).toEqual(expectedPoint);
  },
);

test.each([
  [0, 0],
  [750, -100],
  [2000, -400],
])("a crop around column %d starts at %d", (focusX, expectedLeft) => {
  expect(cropImage(LANDSCAPE, VIEWPORT, focusX).left).toBe(expectedLeft);
});

test("the grid has a line on the plumb line", () => {
  expect(buildGridPath(fitImage(PORTRAIT, VIEWPORT), 615)).toContain(
    "M173.0 0.0v400",
  );
});

test("the grid is empty before the first layout", () => {
  expect(buildGridPath(fitImage(PORTRAIT, { width: 0, height: 0 }), 615)).toBe(
    "",
  );
});

describe("layOutHandles", () => {
  test("every handle is inside the viewport and a fingertip away from its point", () => {
    const coordinate = fc.integer({ min: 0, max: 400 });
    const marker = fc.record({
      point: fc.record({ x: coordinate, y: coordinate }),
    });

    fc.assert(
      fc.property(fc.tuple(marker, marker, marker), (markers) => {
        for (const { point, handleOffset } of layOutHandles(
          markers,
          VIEWPORT,
        )) {
          const { x, y } = addPoints(point, handleOffset);
          expect(Math.min(x, y, 400 - x, 400 - y)).toBeGreaterThanOrEqual(24);
          expect(Math.hypot(handleOffset.x, handleOffset.y)).toBeGreaterThan(
            50,
          );
        }
      }),
      { seed: 6 },
    );
  });

  test("points that coincide get separate handles", () => {
    const marker = { point: { x: 200, y: 200 } };

    const handles = layOutHandles([marker, marker, marker], VIEWPORT);

    expect(handles.map(({ handleOffset }) => handleOffset)).toEqual([
      { x: 38, y: 38 },
      { x: -38, y: 38 },
      { x: 44, y: -32 },
    ]);
  });
});
