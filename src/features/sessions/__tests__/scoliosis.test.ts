import {
  buildScoliosis,
  buildSession,
} from "../../../../dev/fakes/row-factories";
import { zScoliosis } from "../../../core/api/generated/zod.gen";
import { createI18n } from "../../../i18n/create-i18n";
import { createFormatter } from "../../../i18n/formatter";
import {
  describeCurve,
  describeMeasurements,
  findLastMeasurement,
  getVisibleScoliosis,
  MEASUREMENT_FIELDS,
  MEASUREMENT_RULES,
} from "../domain/scoliosis";
import { calculateVertebraOffsets } from "../domain/spine-geometry";

const i18n = createI18n("en");
const t = i18n.getFixedT("en", "sessions");
const formatter = createFormatter("en-GB", i18n.t);

function buildScoliosisSession(values, sessionValues = {}) {
  return buildSession({
    scoliosisEnabled: true,
    scoliosis: buildScoliosis(values),
    ...sessionValues,
  });
}

test("no value is visible while the overview is off", () => {
  const session = buildScoliosisSession(
    { cobbDeg: 21 },
    { scoliosisEnabled: false },
  );

  expect(getVisibleScoliosis(session)).toBeNull();
});

test.each([
  ["double", 18],
  ["lumbar", null],
])(
  "the visible second Cobb angle of a %s curve is %s",
  (curveType, expected) => {
    const session = buildScoliosisSession({ curveType, secondCobbDeg: 18 });

    expect(getVisibleScoliosis(session).secondCobbDeg).toBe(expected);
  },
);

test("the curve's description names the side as the convexity", () => {
  const scoliosis = buildScoliosis({ curveType: "thoracic", side: "right" });

  expect(describeCurve(scoliosis, t)).toBe("Thoracic curve · Right convexity");
});

test("a measurement of zero is described, and a missing one is not", () => {
  const scoliosis = buildScoliosis({ cobbDeg: 21.5, gibbosityMm: 0 });

  expect(describeMeasurements(scoliosis, t, formatter)).toEqual([
    { field: "cobbDeg", label: "Cobb angle", value: "21.5°" },
    { field: "gibbosityMm", label: "Gibbosity height", value: "0 mm" },
  ]);
});

test("the last measurement skips sessions that do not show one", () => {
  const earlierSessions = [
    buildScoliosisSession({ cobbDeg: null }),
    buildScoliosisSession({ cobbDeg: 40 }, { scoliosisEnabled: false }),
    buildScoliosisSession({ cobbDeg: 26 }, { date: "2026-01-08" }),
  ];

  expect(findLastMeasurement(earlierSessions, "cobbDeg")).toEqual({
    date: "2026-01-08",
    value: 26,
  });
});

test.each(MEASUREMENT_FIELDS)("the maximum of %s is the API's", (field) => {
  expect(MEASUREMENT_RULES[field].maximum).toBe(
    zScoliosis.shape[field].unwrap().maxValue,
  );
});

test.each([
  ["thoracic", "right", 1, 0],
  ["lumbar", "left", 0, -1],
  ["double", "right", 1, -1],
  ["thoracic", null, 0, 0],
])(
  "a %s curve to the %s has offset signs %d at T7 and %d at L3",
  (curveType, side, thoracicSign, lumbarSign) => {
    const signs = calculateVertebraOffsets({ curveType, side }).map(Math.sign);

    expect([signs[6], signs[14]]).toEqual([thoracicSign, lumbarSign]);
  },
);
