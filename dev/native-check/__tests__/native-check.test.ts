import path from "node:path";

import { ROOT_DIRECTORY } from "../../runner/paths";
import { findUnlinkedPackages } from "../autolinking";
import { findDevelopmentSources } from "../release-bundle";

test("reports each platform on which a package is not autolinked", () => {
  const dependencies = {
    linked: { platforms: { android: {}, ios: {} } },
    partial: { platforms: { android: {}, ios: null } },
  };

  expect(
    findUnlinkedPackages(["linked", "partial", "absent"], { dependencies }),
  ).toEqual(["partial (ios)", "absent (android)", "absent (ios)"]);
});

test("reports only the sources in the project's development directories", () => {
  const sourcePaths = [
    "src/app.tsx",
    "node_modules/library/dev/index.js",
    "device.js",
    "dev/fakes/fake-services.ts",
    "e2e/fixtures.ts",
  ].map((relativePath) => path.join(ROOT_DIRECTORY, relativePath));

  expect(findDevelopmentSources(sourcePaths)).toEqual([
    "dev/fakes/fake-services.ts",
    "e2e/fixtures.ts",
  ]);
});
