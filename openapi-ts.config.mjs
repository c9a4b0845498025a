import { defineConfig } from "@hey-api/openapi-ts";

// The generated axios SDK breaks React Native file uploads, so only types and schemas are generated.
export default defineConfig({
  input: "./server/openapi.json",
  output: "src/core/api/generated",
  plugins: ["@hey-api/typescript", { name: "zod", dates: { offset: true } }],
});
