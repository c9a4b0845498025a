import { defineConfig } from "@playwright/test";

import { baseConfig } from "../dev/playwright/base-config";

export default defineConfig(baseConfig, { testMatch: "*.spec.ts" });
