import type { PatientIndexEntry } from "../../../core/records/patient-index";
import { formatFullName } from "../domain/patient-name";
import {
  sortPatients,
  type PatientFilter,
  searchPatients,
} from "../domain/patient-search";
import { buildPatientEntry } from "./index-entry-factory";

function findNames(
  patients: PatientIndexEntry[],
  query: string,
  filter: PatientFilter = "all",
) {
  return searchPatients(sortPatients(patients), query)[filter].map(
    formatFullName,
  );
}

describe("search", () => {
  const patients = [
    buildPatientEntry({ firstName: "Hélène", lastName: "Lefèvre" }),
    buildPatientEntry({ firstName: "João", lastName: "D’Ávila" }),
    buildPatientEntry({ firstName: "Jean Pierre", lastName: "Sow-Diallo" }),
  ];

  test.each([
    ["lefevre", "Hélène Lefèvre"],
    ["JOAO", "João D’Ávila"],
    ["d'avila", "João D’Ávila"],
    ["lefevre helene", "Hélène Lefèvre"],
    ["helene ", "Hélène Lefèvre"],
    ["avila", "João D’Ávila"],
    ["Lefèvre, H.", "Hélène Lefèvre"],
    ["jean-pierre", "Jean Pierre Sow-Diallo"],
    ["sow diallo", "Jean Pierre Sow-Diallo"],
  ])("%j finds %s", (query, expectedName) => {
    expect(findNames(patients, query)).toEqual([expectedName]);
  });

  test("every term must match the same patient", () => {
    expect(findNames(patients, "helene avila")).toEqual([]);
  });

  test("a query is text, not a pattern", () => {
    expect(findNames(patients, "(h*")).toEqual([]);
  });
});

test("patients sort by last name, then first name, ignoring case and accents", () => {
  const patients = [
    buildPatientEntry({ firstName: "Ana", lastName: "Da Silva" }),
    buildPatientEntry({ firstName: "Zoe", lastName: "Da" }),
    buildPatientEntry({ firstName: "Marc", lastName: "Ábalos" }),
    buildPatientEntry({ firstName: "Émile", lastName: "abalos" }),
  ];

  expect(findNames(patients, "")).toEqual([
    "Émile abalos",
    "Marc Ábalos",
    "Zoe Da",
    "Ana Da Silva",
  ]);
});

test.each([
  ["all", ["Giulia Discharged", "Giulia Treated"]],
  ["inTreatment", ["Giulia Treated"]],
  ["archived", ["Giulia Archived"]],
] as const)("the %s filter holds %j", (filter, expectedNames) => {
  const openCycleStartDate = "2027-01-02";
  const patients = [
    buildPatientEntry({ lastName: "Discharged" }),
    buildPatientEntry({ lastName: "Treated", openCycleStartDate }),
    buildPatientEntry({
      lastName: "Archived",
      openCycleStartDate,
      archived: true,
    }),
  ];

  expect(findNames(patients, "", filter)).toEqual(expectedNames);
});
