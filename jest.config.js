const SHIPPED_AS_SOURCE =
  "(jest-)?react-native|@react-native|expo|@expo|nativewind|standard-navigation|axios";

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/app/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/app/support/no-styles.ts",
      "^@/(.*)$": "<rootDir>/$1",
    },
    transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE})`],
    setupFilesAfterEnv: ["<rootDir>/test/app/support/native-modules.ts"],
  })),
};
