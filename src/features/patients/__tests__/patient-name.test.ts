import { getInitials } from "../domain/patient-name";

test.each([
  ["émile", "d’Ávila", "ÉD"],
  [" Ana", "", "A"],
  ["𠮷", "田", "𠮷田"],
])("the initials of %j %j are %s", (firstName, lastName, expectedInitials) => {
  expect(getInitials({ firstName, lastName })).toBe(expectedInitials);
});
