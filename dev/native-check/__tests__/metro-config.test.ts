import { runCommand } from "../commands";

// A child process loads the file, because Jest's Babel transform would inline API_URL into it.
function evaluateConfig(apiUrl: string, expression: string) {
  const script = `Promise.resolve(require("./metro.config").${expression}).then(JSON.stringify).then(console.log)`;
  return JSON.parse(
    runCommand(process.execPath, ["-e", script], { API_URL: apiUrl }),
  );
}

function getTransformOptions(apiUrl: string, options: { dev: boolean }) {
  return evaluateConfig(
    apiUrl,
    `transformer.getTransformOptions([], ${JSON.stringify(options)})`,
  );
}

test.each(["", "http://api.example.com", "https://"])(
  "refuses a release bundle with API_URL %p",
  (apiUrl) => {
    expect(() => getTransformOptions(apiUrl, { dev: false })).toThrow(
      `API_URL must be an https:// address in a release build, got "${apiUrl}"`,
    );
  },
);

test.each([
  ["https://example.com:8443/api", { dev: false }],
  ["", { dev: true }],
])("accepts API_URL %p with %j", (apiUrl, options) => {
  expect(getTransformOptions(apiUrl, options)).toMatchObject({
    transform: { inlineRequires: true },
  });
});

test("keys the transform cache by API_URL", () => {
  expect(evaluateConfig("https://api.example.com", "cacheVersion")).toBe(
    "API_URL=https://api.example.com",
  );
});
