import { defineConfig } from "@playwright/test";

import { baseConfig } from "../playwright/base-config";

export default defineConfig(baseConfig, {
  testDir: "scenarios",
  testMatch: "*.ts",
  use: {
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: "reduce" },
  },
});
