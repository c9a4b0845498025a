import { getFieldVersions } from "../domain/field-versions";

test.each([
  ["a name", "lastName", "Marchetti", "Rossi"],
  ["an empty note", "notes", "", "Runner"],
  [
    "text that would exceed its limit",
    "precautions",
    "a".repeat(100),
    "b".repeat(100),
  ],
])(
  "%s has no combined version",
  (_case, field, currentValue, discardedValue) => {
    const versions = getFieldVersions({ field, currentValue, discardedValue });

    expect(versions.map(({ name }) => name)).toEqual([
      "currentValue",
      "discardedValue",
    ]);
  },
);
