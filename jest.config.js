const ES_MODULE_PACKAGES = "stemmer|double-metaphone";
const moduleNameMapper = {
  // Jest's resolver does not match this package's wildcard export.
  "^chrono-node/en$": require.resolve("chrono-node/en"),
  "^@/(.*)$": "<rootDir>/src/$1",
};

/** Screens and device adapters run once under each platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    testMatch: ["<rootDir>/{src,dev,test}/**/*.test.tsx", "<rootDir>/src/platform/**/*.test.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setupNativeLibraries.js"],
    transformIgnorePatterns: [
      `/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify/flash-list|@gorhom|standard-navigation|${ES_MODULE_PACKAGES}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro loads this source. Jest would load a CommonJS build, in which Babel misses some of the worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
  };
}

module.exports = {
  // With an empty cache, the first screen test also compiles every route and library.
  testTimeout: 300_000,
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/{src,dev,test,scripts}/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/platform/"],
      // Global lookups are slow in Jest's sandbox, and drizzle looks `Object` up for every part of a query.
      sandboxInjectedGlobals: ["Object", "Array"],
      transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${ES_MODULE_PACKAGES}))`],
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
