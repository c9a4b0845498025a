import { getProfileInitials } from "../domain/profile";

test.each([
  ["Elena Conti", "EC"],
  ["élodie de la Tour", "ÉT"],
  ["Dr. Ana Costa", "AC"],
  ["Dott.ssa Elena Conti", "EC"],
  ["Ana Costa, PT", "AC"],
  ["J. Smith", "JS"],
  ["Ana", "A"],
  ["", ""],
])("the initials of %j are %j", (name, expectedInitials) => {
  expect(getProfileInitials(name)).toBe(expectedInitials);
});
