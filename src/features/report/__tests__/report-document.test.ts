import {
  buildCycle,
  buildListItem,
  buildMedicalHistory,
  buildPatient,
  buildProfile,
  buildScoliosis,
} from "../../../../dev/fakes/row-factories";
import {
  buildCycleRecords,
  buildRecords,
  buildReportText,
  buildTestReport,
  extractImageData,
} from "./build-test-report";

const RIGHT_ANGLE_POINTS = [
  { x: 768, y: 0 },
  { x: 768, y: 1024 },
  { x: 1536, y: 1024 },
];

test("a patient with only a name has no empty section", () => {
  expect(buildReportText(buildRecords())).toBe(
    "Physiotherapy report Global Postural Re-education (GPR) Issued on 9 Jan 2027 Giulia Marchetti Consent to records Not recorded Consent to photos Not recorded",
  );
});

test("the therapist's profile comes before the patient", () => {
  const profile = buildProfile({
    name: "Elena Bellandi",
    practiceName: "Studio Bellandi",
    registrationNumber: "FT 123",
    address: "Via Roma 1\nFirenze",
    phone: "055 0100",
    email: "studio@example.com",
  });

  expect(buildReportText(buildRecords(), { profile })).toContain(
    "Elena Bellandi Studio Bellandi Registration no. FT 123 Via Roma 1, Firenze 055 0100 · studio@example.com Giulia Marchetti",
  );
});

test.each([
  [{ birthDate: "1984-03-01" }, "Date of birth 1 Mar 1984 · 42 years"],
  [{ sex: "F", occupation: "Dentist" }, "Sex Female Occupation Dentist"],
  [{ phone: "055 0142", email: "g@example.com" }, "055 0142 · g@example.com"],
  [{ precautions: "Pacemaker" }, "Precaution: Pacemaker"],
  [
    { photoConsent: { givenOn: "2026-01-05", withdrawnOn: "2026-02-01" } },
    "Consent to photos Withdrawn on 1 Feb 2026",
  ],
  [
    { history: buildMedicalHistory({ surgery: "Hip, 2019" }) },
    "Medical history Surgery Hip, 2019",
  ],
  [{ notes: "Prefers mornings" }, "Notes Prefers mornings"],
])("the patient's %j is printed", (values, expectedText) => {
  const records = buildRecords({ patient: buildPatient(values) });

  expect(buildReportText(records)).toContain(expectedText);
});

test("cycles are listed newest first, also without sessions", () => {
  const cycles = [
    buildCycle({ startDate: "2025-03-03", status: "closed" }),
    buildCycle({ startDate: "2026-11-21" }),
  ];

  expect(buildReportText(buildRecords({ cycles }))).toMatch(
    /Open · Since 21 Nov 2026 .* Closed · From 3 Mar 2025/,
  );
});

test("the summary gives a cycle's first and latest value", () => {
  const records = buildCycleRecords([
    { pre: { nrs: 9 }, post: { nrs: 7 } },
    { pre: { nrs: 5 }, post: { nrs: 0 } },
  ]);

  expect(buildReportText(records)).toContain(
    "Last session 12 Dec 2026 9 → 0 Pain (NRS)",
  );
});

test("seven sessions across a year's end are printed in date order", () => {
  const records = buildCycleRecords(Array(7).fill({}));
  records.sessions.reverse();

  expect(buildReportText(records).match(/Session \d \d+ \w+ \d+/g)).toEqual([
    "Session 1 5 Dec 2026",
    "Session 2 12 Dec 2026",
    "Session 3 19 Dec 2026",
    "Session 4 26 Dec 2026",
    "Session 5 2 Jan 2027",
    "Session 6 9 Jan 2027",
    "Session 7 16 Jan 2027",
  ]);
});

test("the photo, a session's image and a patient's image each appear once", () => {
  const records = buildCycleRecords(
    [{}],
    [
      { id: "x-ray", sessionId: null },
      { id: "posture" },
      { id: "photo", sessionId: null },
    ],
  );
  records.patient.photoKey = "photo.jpg";

  expect(extractImageData(buildTestReport(records))).toEqual([
    "photo",
    "posture",
    "x-ray",
  ]);
});

test("an image's caption has its tags, angle, session and date", () => {
  const records = buildCycleRecords(
    [{}],
    [{ view: "left", phase: "pre", anglePoints: RIGHT_ANGLE_POINTS }],
  );

  expect(buildReportText(records)).toContain(
    "Left side · Pre · 90° Session 1 · 5 Dec 2026",
  );
});

test("a measured angle is drawn at the scale of its image", () => {
  const records = buildCycleRecords(
    [{}],
    [{ anglePoints: RIGHT_ANGLE_POINTS }],
  );

  expect(buildTestReport(records)).toMatch(
    /width="153"\s+height="204".*d="M76.5 0.0L76.5 102.0L153.0 102.0"/s,
  );
});

test("markup in any text field stays text", () => {
  const markup = '"></style><script>';
  const listItems = ["bodyArea", "position", "posture"].map((kind) =>
    buildListItem({ id: kind, kind, name: markup }),
  );
  const records = buildCycleRecords([
    {
      session: {
        notes: markup,
        gprOverview: markup,
        homeExercises: markup,
        scoliosisEnabled: true,
        scoliosis: buildScoliosis({ notes: markup }),
      },
      pre: {
        angleDeg: 60,
        angleJoint: markup,
        incorrectPostureIds: [{ positionId: "position", postureId: "posture" }],
      },
    },
  ]);
  records.cycles[0].bodyAreaIds = ["bodyArea"];
  records.patient.lastName = markup;
  const profile = buildProfile({ name: markup, address: markup });

  expect(buildTestReport(records, { listItems, profile })).not.toContain(
    "<script",
  );
});

test("the policy allows no script and no network request", () => {
  expect(buildTestReport(buildRecords())).toContain(
    `content="default-src 'none'; img-src data:; style-src 'unsafe-inline';`,
  );
});

test.each([
  ["SVG text, which aborts the Android conversion", /<text/],
  ["vh unit, which is 0 on iOS", /\dvh\b/],
  ["filter, which multiplies the file size", /filter/],
])("the document has no %s", (_description, pattern) => {
  const records = buildCycleRecords(
    [{ pre: { nrs: 5 } }],
    [{ anglePoints: RIGHT_ANGLE_POINTS, plumbLineX: 700 }],
  );

  expect(buildTestReport(records)).not.toMatch(pattern);
});
