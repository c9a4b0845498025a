import { readFileSync } from "node:fs";
import path from "node:path";

import appManifest from "../../../app.json";
import { ROOT_DIRECTORY } from "../../runner/paths";

test.each([
  ["android/app/build.gradle", /(?<=versionName ")[^"]+/g],
  ["ios/Aplomb.xcodeproj/project.pbxproj", /(?<=MARKETING_VERSION = )[^;]+/g],
])("%s has the version that Settings shows", (filePath, versionPattern) => {
  const text = readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8");

  expect([...new Set(text.match(versionPattern))]).toEqual([
    appManifest.version,
  ]);
});
