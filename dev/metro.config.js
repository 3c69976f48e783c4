const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, "../src"), path.resolve(__dirname, "../assets"));
// The browser build of expo-sqlite is WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
