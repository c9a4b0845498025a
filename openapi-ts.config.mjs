import { defineConfig } from "@hey-api/openapi-ts";

/**
 * `z.uuid()` checks version and variant bits that the server does not. One
 * stored id without them would make every pull of its account fail.
 */
function resolveString({ $, schema, symbols }) {
  return schema.format === "uuid"
    ? $(symbols.z).attr("guid").call()
    : undefined;
}

// The generated axios SDK breaks React Native file uploads, so only types and schemas are generated.
export default defineConfig({
  input: "./server/openapi.json",
  output: "src/core/api/generated",
  plugins: [
    "@hey-api/typescript",
    {
      name: "zod",
      dates: { offset: true },
      "~resolvers": { string: resolveString },
    },
  ],
});
