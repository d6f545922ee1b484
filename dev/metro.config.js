const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces, and the app's source and content lie outside them.
config.watchFolders = [path.join(__dirname, "..")];

module.exports = config;
