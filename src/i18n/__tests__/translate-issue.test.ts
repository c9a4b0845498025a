import { z } from "zod";

import { createI18n } from "../create-i18n";
import { translateIssue } from "../translate-issue";

const { t } = createI18n("en");

test.each([
  ["Fill in this field.", z.string().trim().min(1), "  "],
  ["Use at least 8 characters.", z.string().min(8), "short"],
  [
    "Use at most 20,000 characters.",
    z.string().max(20_000),
    "a".repeat(20_001),
  ],
  ["Enter an email address, such as name@example.com.", z.email(), "ana@"],
  ["Choose at least one.", z.array(z.string()).min(1), []],
  ["Check this value.", z.iso.date(), "1990-02-31"],
])("a refused value gets the message %j", (expected, schema, value) => {
  const result = schema.safeParse(value, {
    error: (issue) => translateIssue(issue, t),
  });

  expect(result.error.issues[0].message).toBe(expected);
});
