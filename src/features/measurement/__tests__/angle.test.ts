import { type AnglePoints, calculateAngleDeg } from "../domain/angle";
import { buildAngleShape } from "../domain/angle-shape";

/** The first arm points to the right. */
function buildPoints(endX: number, endY: number): AnglePoints {
  return [
    { x: 200, y: 100 },
    { x: 100, y: 100 },
    { x: endX, y: endY },
  ];
}

describe("calculateAngleDeg", () => {
  test.each([
    [900, 100, 0],
    [140, 130, 36.9],
    [100, 0, 90],
    [100, 200, 90],
    [0, 0, 135],
    [0, 100, 180],
    [100, 100, null],
  ])("an arm that ends at (%d, %d) gives %p", (x, y, expectedDeg) => {
    expect(calculateAngleDeg(buildPoints(x, y))).toBe(expectedDeg);
  });

  test("arms on both sides of the negative x axis give the smaller angle", () => {
    const points: AnglePoints = [
      { x: 0, y: 0 },
      { x: 100, y: 100 },
      { x: 0, y: 200 },
    ];

    expect(calculateAngleDeg(points)).toBe(90);
  });
});

describe("buildAngleShape", () => {
  test.each([
    ["clockwise", 200, "M100.0 100.0L120.0 100.0A20.0 20.0 0 0 1 100.0 120.0Z"],
    [
      "anticlockwise",
      0,
      "M100.0 100.0L120.0 100.0A20.0 20.0 0 0 0 100.0 80.0Z",
    ],
    [
      "within a short arm",
      105,
      "M100.0 100.0L105.0 100.0A5.0 5.0 0 0 1 100.0 105.0Z",
    ],
  ])("draws the sector %s", (_case, endY, expectedPath) => {
    expect(buildAngleShape(buildPoints(100, endY), 20).sectorPath).toBe(
      expectedPath,
    );
  });
});
