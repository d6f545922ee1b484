const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// Expo's tree shaking, which drops unused exports from a release, has only these switches.
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= "1";
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH = process.env.EXPO_UNSTABLE_TREE_SHAKING;

const shakesTree = process.env.EXPO_UNSTABLE_TREE_SHAKING === "1";

/** The bundler's settings for each Expo project in this repository. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Expo watches only the workspaces, and the app's source and content lie outside them.
  config.watchFolders = [path.dirname(require.resolve("../package.json"))];
  // Modules run when first used. That is safe only where tree shaking has found their side effects.
  // package.json lists components among those, so that they add their styles together.
  config.transformer.getTransformOptions = async (_entries, { dev }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: shakesTree && !dev },
  });
  return config;
};
