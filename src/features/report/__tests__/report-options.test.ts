import { buildScoliosis } from "../../../../dev/fakes/row-factories";
import {
  FULL_REPORT_OPTIONS,
  setRecordsIncluded,
  setSectionIncluded,
} from "../domain/report-options";
import {
  buildCycleRecords,
  buildTestReport,
  extractImageData,
} from "./build-test-report";

const CONTENT_BY_SECTION = {
  history: ["Patient history text", "Cycle history text"],
  notes: ["Patient note text", "Session note text", "Scoliosis note text"],
  charts: ["8 to 4 in 1 session"],
  images: ["base64,posture", "base64,x-ray", "base64,photo"],
};

function buildFullRecords() {
  const session = {
    notes: "Session note text",
    scoliosisEnabled: true,
    scoliosis: buildScoliosis({ notes: "Scoliosis note text" }),
  };
  const records = buildCycleRecords(
    [{ session, pre: { nrs: 8 }, post: { nrs: 4 } }],
    [
      { id: "posture" },
      { id: "x-ray", sessionId: null },
      { id: "photo", sessionId: null },
    ],
  );
  records.patient.photoKey = "photo.jpg";
  records.patient.notes = "Patient note text";
  records.patient.history.surgery = "Patient history text";
  records.cycles[0].historyText = "Cycle history text";
  return records;
}

function findAbsentContent(reportHtml: string) {
  return Object.values(CONTENT_BY_SECTION)
    .flat()
    .filter((content) => !reportHtml.includes(content));
}

test.each(Object.entries(CONTENT_BY_SECTION))(
  "excluding %s removes that content and no other",
  (section, expectedContent) => {
    const options = setSectionIncluded(FULL_REPORT_OPTIONS, section, false);

    const reportHtml = buildTestReport(buildFullRecords(), { options });

    expect(findAbsentContent(reportHtml)).toEqual(expectedContent);
  },
);

test("excluding a cycle removes its history, sessions, charts and images", () => {
  const records = buildFullRecords();
  const options = setRecordsIncluded(
    FULL_REPORT_OPTIONS,
    [records.cycles[0].id],
    false,
  );

  expect(findAbsentContent(buildTestReport(records, { options }))).toEqual([
    "Cycle history text",
    "Session note text",
    "Scoliosis note text",
    "8 to 4 in 1 session",
    "base64,posture",
  ]);
});

test("excluding images keeps the others", () => {
  const options = setRecordsIncluded(
    FULL_REPORT_OPTIONS,
    ["photo", "posture"],
    false,
  );

  const reportHtml = buildTestReport(buildFullRecords(), { options });

  expect(extractImageData(reportHtml)).toEqual(["x-ray"]);
});
