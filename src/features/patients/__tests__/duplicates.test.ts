import { findDuplicates } from "../domain/duplicates";
import { buildPatientEntry } from "./index-entry-factory";

const patient = buildPatientEntry({
  firstName: "Inês",
  lastName: "Carvalho",
  birthDate: "1984-03-01",
});
const candidate = { ...patient, id: "new" };

test("letter case and accents do not hide a duplicate", () => {
  expect(
    findDuplicates([patient], { ...candidate, firstName: "INES" }),
  ).toEqual([patient]);
});

test("a namesake without a birth date is a possible duplicate", () => {
  expect(findDuplicates([patient], { ...candidate, birthDate: null })).toEqual([
    patient,
  ]);
});

test("a namesake with another birth date is not a duplicate", () => {
  expect(
    findDuplicates([patient], { ...candidate, birthDate: "2010-03-01" }),
  ).toEqual([]);
});

test("an edited patient is not their own duplicate", () => {
  expect(findDuplicates([patient], { ...patient, birthDate: null })).toEqual(
    [],
  );
});

test("a duplicate that was accepted is not reported on later edits", () => {
  expect(findDuplicates([patient, candidate], candidate)).toEqual([]);
});
