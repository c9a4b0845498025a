import { createI18n } from "../../../i18n/create-i18n";
import { createFormatter } from "../../../i18n/formatter";
import { buildEntries } from "../../rebalancing/__tests__/build-phases";
import { createProgressFormatter } from "../domain/progress-formatter";
import {
  buildAllSeries,
  buildFirstSeries,
  buildPainSession,
  buildScoliosisSession,
} from "./build-series";

describe("buildProgressSeries", () => {
  test("a missing value is a gap, and 0 is a value", () => {
    const series = buildFirstSeries([
      buildPainSession(8, null),
      {},
      buildPainSession(3, 0),
    ]);

    expect(series.lines).toEqual([
      { name: "pre", values: [8, null, 3] },
      { name: "post", values: [null, null, 0] },
    ]);
  });

  test("sessions are in date order across a year's end", () => {
    const series = buildFirstSeries([
      { session: { date: "2027-01-02" }, pre: { nrs: 4 } },
      { session: { date: "2026-12-26" }, pre: { nrs: 6 } },
    ]);

    expect(series).toMatchObject({
      dates: ["2026-12-26", "2027-01-02"],
      lines: [{ values: [6, 4] }],
    });
  });

  test("another cycle's sessions are left out", () => {
    expect(
      buildAllSeries([{ session: { cycleId: "other" }, pre: { nrs: 4 } }]),
    ).toEqual([]);
  });

  test("the rebalancing score counts incorrect postures", () => {
    const allSeries = buildAllSeries([
      {
        pre: { incorrectPostureIds: buildEntries(3) },
        post: { incorrectPostureIds: [] },
      },
    ]);

    expect(allSeries).toMatchObject([
      { metric: "tests", lines: [{ values: [3] }, { values: [0] }] },
    ]);
  });

  test("each joint has one series, newest first, under its newest spelling", () => {
    const allSeries = buildAllSeries([
      { pre: { angleDeg: 50, angleJoint: "hip  flexion" } },
      { pre: { angleDeg: 110, angleJoint: "Knee flexion" } },
      { pre: { angleDeg: 60, angleJoint: "Hip flexion" } },
    ]);

    expect(allSeries).toMatchObject([
      { joint: "Hip flexion", lines: [{ values: [50, null, 60] }] },
      { joint: "Knee flexion", lines: [{ values: [null, 110, null] }] },
    ]);
  });

  test("a session without an angle does not change the order of the joints", () => {
    const allSeries = buildAllSeries([
      { pre: { angleDeg: 50 } },
      { pre: { angleDeg: 60, angleJoint: "Hip flexion" } },
      {},
    ]);

    expect(allSeries.map(({ joint }) => joint)).toEqual(["Hip flexion", ""]);
  });

  test("Pre and Post of different joints never share a series", () => {
    const allSeries = buildAllSeries([
      {
        pre: { angleDeg: 60, angleJoint: "Hip" },
        post: { angleDeg: 110, angleJoint: "Knee" },
      },
    ]);

    expect(allSeries).toMatchObject([
      { joint: "Knee", lines: [{ name: "post" }] },
      { joint: "Hip", lines: [{ name: "pre" }] },
    ]);
  });

  test("a double curve has two Cobb lines, beside the gibbosity", () => {
    const allSeries = buildAllSeries([
      buildScoliosisSession({
        curveType: "double",
        cobbDeg: 24,
        secondCobbDeg: 18,
        gibbosityMm: 12,
      }),
    ]);

    expect(allSeries).toMatchObject([
      { metric: "cobb", lines: [{ values: [24] }, { values: [18] }] },
      { metric: "gibbosity", lines: [{ values: [12] }] },
    ]);
  });

  test("a scoliosis overview that is off is left out", () => {
    expect(
      buildAllSeries([buildScoliosisSession({ cobbDeg: 24 }, false)]),
    ).toEqual([]);
  });
});

describe("describeTrends", () => {
  const i18n = createI18n("en");
  const { describeTrends } = createProgressFormatter(
    i18n.getFixedT(null, "progress"),
    createFormatter("en-GB", i18n.t),
  );

  test.each([
    [
      "9 to 2 in 3 sessions",
      [buildPainSession(9, 7), {}, buildPainSession(5, 2), {}],
    ],
    [
      "9 to 5 in 2 sessions",
      [buildPainSession(9, 7), buildPainSession(5, null)],
    ],
    ["9 to 0 in 1 session", [buildPainSession(9, 0)]],
    ["12 mm", [buildScoliosisSession({ gibbosityMm: 12 })]],
    [
      "Cobb 24° to 21° in 2 sessions · Second Cobb 18°",
      [
        buildScoliosisSession({
          curveType: "double",
          cobbDeg: 24,
          secondCobbDeg: 18,
        }),
        buildScoliosisSession({ cobbDeg: 21 }),
      ],
    ],
  ])("gives %p", (expected, sessionValues) => {
    expect(describeTrends(buildFirstSeries(sessionValues))).toBe(expected);
  });
});
