import fc from "fast-check";

import { createI18n } from "../../../i18n/create-i18n";
import { createFormatter } from "../../../i18n/formatter";
import { buildEntries } from "../../rebalancing/__tests__/build-phases";
import {
  buildChartGeometry,
  type ChartGeometry,
  findNearestIndex,
} from "../domain/chart-geometry";
import { estimateTextWidth } from "../domain/chart-labels";
import { buildBandPaths, buildLinePaths } from "../domain/chart-paths";
import { buildLineData } from "../domain/path-data";
import { buildValueAxis } from "../domain/value-axis";
import { buildFirstSeries, buildPainSession } from "./build-series";

const formatter = createFormatter("en-GB", createI18n("en").t);
const PHONE_SIZE = { width: 324, height: 168, fontSize: 12 };
const POINTS_WITH_GAP = [
  { x: 0, y: 5 },
  { x: 10, y: 6 },
  null,
  { x: 30, y: 8 },
];

function buildPainChart(sessionCount: number, size = PHONE_SIZE) {
  const series = buildFirstSeries(
    Array(sessionCount).fill(buildPainSession(8, 4)),
  );
  return buildChartGeometry(series, size, formatter);
}

function getDateLabels({ labels }: ChartGeometry) {
  return labels.filter(({ anchor }) => anchor === "middle");
}

describe("paths", () => {
  test("a line breaks at a gap", () => {
    expect(buildLineData(POINTS_WITH_GAP)).toBe("M0 5L10 6M30 8");
  });

  test("a dense line marks only its isolated points", () => {
    const [, markers] = buildLinePaths("post", POINTS_WITH_GAP, 1);

    expect(markers?.d).toBe("M28 8a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z");
  });

  test("a band needs both phases", () => {
    const postPoints = [{ x: 0, y: 20 }, null, { x: 20, y: 20 }, null];

    expect(buildBandPaths(POINTS_WITH_GAP, postPoints, 10)).toMatchObject([
      { d: "M0 5L0 20" },
    ]);
  });

  test("300 sessions need 4 paths", () => {
    expect(buildPainChart(300).paths).toHaveLength(4);
  });
});

describe("date labels", () => {
  test.each([
    [1, ["5 Dec"]],
    [2, ["5 Dec", "12 Dec"]],
    [7, ["5 Dec", "19 Dec", "2 Jan", "16 Jan"]],
    [60, ["5 Dec 2026", "3 Jul 2027", "22 Jan 2028"]],
    [300, ["5 Dec 2026", "20 Oct 2029", "28 Aug 2032"]],
  ])("%i weekly sessions are labelled %j", (sessionCount, expected) => {
    expect(
      getDateLabels(buildPainChart(sessionCount)).map(({ text }) => text),
    ).toEqual(expected);
  });

  test("7 sessions on a wide chart are labelled at an even step", () => {
    const chart = buildPainChart(7, { ...PHONE_SIZE, width: 640 });

    expect(getDateLabels(chart).map(({ text }) => text)).toEqual([
      "5 Dec",
      "19 Dec",
      "2 Jan",
      "16 Jan",
    ]);
  });

  test("never overlap or leave the chart", () => {
    const sizes = fc.record({
      width: fc.integer({ min: 250, max: 640 }),
      height: fc.constant(168),
      fontSize: fc.integer({ min: 9, max: 36 }),
    });

    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 70 }),
        sizes,
        (sessionCount, size) => {
          const labelEdges = getDateLabels(
            buildPainChart(sessionCount, size),
          ).flatMap(({ text, x }) => {
            const halfWidth = estimateTextWidth(text, size.fontSize) / 2;
            return [Math.round(x - halfWidth), Math.round(x + halfWidth)];
          });
          const edges = [0, ...labelEdges, size.width];

          expect(edges).toEqual(
            [...edges].sort((first, second) => first - second),
          );
        },
      ),
      { seed: 20270109, numRuns: 60 },
    );
  });
});

test.each([
  ["pain of 3", { pre: { nrs: 3 } }, [0, 5, 10]],
  ["0 postures", { pre: { incorrectPostureIds: [] } }, [0, 1]],
  [
    "7 postures",
    { pre: { incorrectPostureIds: buildEntries(7) } },
    [0, 2, 4, 6, 8],
  ],
  [
    "42.5° and 75°",
    { pre: { angleDeg: 42.5 }, post: { angleDeg: 75 } },
    [40, 50, 60, 70, 80],
  ],
  [
    "0° and 180°",
    { pre: { angleDeg: 0 }, post: { angleDeg: 180 } },
    [0, 45, 90, 135, 180],
  ],
  ["180° alone", { pre: { angleDeg: 180 } }, [175, 180]],
])("the value axis covers %s", (_name, sessionValues, expected) => {
  expect(buildValueAxis(buildFirstSeries([sessionValues])).ticks).toEqual(
    expected,
  );
});

test("findNearestIndex skips sessions without a value", () => {
  const geometry = buildPainChart(7);

  expect(findNearestIndex(geometry, [0, 1, 6], geometry.getX(3))).toBe(1);
});
