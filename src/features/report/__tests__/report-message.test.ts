import {
  buildPatient,
  buildProfile,
} from "../../../../dev/fakes/row-factories";
import { createI18n } from "../../../i18n/create-i18n";
import {
  buildReportFileName,
  buildReportMessage,
} from "../domain/report-message";

const t = createI18n("en").getFixedT(null, "report");

test.each([
  ["João", "D’Ávila", "report-joao-davila-2027-01-09.pdf"],
  ["Ana/Maria", "../#1: 50%", "report-ana-maria-1-50-2027-01-09.pdf"],
  ["由紀", "田中", "report-2027-01-09.pdf"],
])("the file name for %s %s is ASCII", (firstName, lastName, expectedName) => {
  const patient = buildPatient({ firstName, lastName });

  expect(buildReportFileName(patient, "2027-01-09", t)).toBe(expectedName);
});

test("the message is signed with the therapist's profile", () => {
  const profile = buildProfile({ name: "Elena Bellandi", phone: "055 0100" });

  expect(buildReportMessage(buildPatient(), profile, t).body).toBe(
    "Hello,\n\nThe postural re-education report for Giulia Marchetti is attached.\n\nElena Bellandi\n055 0100",
  );
});
