import { changeConsent } from "../domain/consent";

const TODAY = "2027-01-09";
const GIVEN = { givenOn: "2025-03-03", withdrawnOn: null };
const WITHDRAWN = { givenOn: "2025-03-03", withdrawnOn: "2026-05-05" };

test.each([null, WITHDRAWN])(
  "consent given after %j is dated today",
  (savedConsent) => {
    expect(changeConsent(savedConsent, true, TODAY)).toEqual({
      givenOn: "2027-01-09",
      withdrawnOn: null,
    });
  },
);

test("a withdrawal keeps the date on which consent was given", () => {
  expect(changeConsent(GIVEN, false, TODAY)).toEqual({
    givenOn: "2025-03-03",
    withdrawnOn: "2027-01-09",
  });
});

test.each([
  [null, false],
  [GIVEN, true],
  [WITHDRAWN, false],
])("switching back restores the saved consent %j", (savedConsent, isGiven) => {
  expect(changeConsent(savedConsent, isGiven, TODAY)).toBe(savedConsent);
});
