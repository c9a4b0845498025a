const path = require("node:path");

const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const HTTPS_URL = /^https:\/\/[^\s/?#][^\s?#]*$/;

const apiUrl = process.env.API_URL ?? "";
const defaultConfig = getDefaultConfig(__dirname);

function buildDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines API_URL, so a cached transform is valid for one value only.
  cacheVersion: `API_URL=${apiUrl}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      [".artifacts", "server"].map(buildDirectoryPattern),
    ].flat(),
  },
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !HTTPS_URL.test(apiUrl)) {
        throw new Error(
          `API_URL must be an https:// address in a release build, got "${apiUrl}"`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
