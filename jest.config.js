const UNTRANSPILED_PACKAGES = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@shopify/flash-list",
  "lucide-react-native",
  "uuid",
];

const commonConfig = {
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  transform: { "\\.(m?js|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`,
  ],
};

module.exports = {
  // With a cold cache, the first test of a worker also waits for Babel.
  testTimeout: 120_000,
  projects: [
    {
      ...commonConfig,
      displayName: "logic",
      testMatch: ["**/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/native/"],
    },
    {
      ...commonConfig,
      displayName: "react-native",
      preset: "@react-native/jest-preset",
      resolver: "react-native-reanimated/jest/resolver",
      setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.ts"],
      testMatch: [
        "**/__tests__/**/*.test.tsx",
        "**/src/native/__tests__/*.test.ts",
      ],
    },
  ],
};
