const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [allButReactNative, ...otherIgnored] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/client"],
    testMatch: ["**/*.device.test.ts?(x)"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/client/$1",
      "^@shared/(.*)$": "<rootDir>/shared/$1",
    },
    // These packages ship only ES modules.
    transformIgnorePatterns: [
      allButReactNative.replace("(?!(", "(?!(uuid|@sentry|@notifee|"),
      ...otherIgnored,
    ],
    setupFiles: ["<rootDir>/client/platform/testing/setup.ts"],
  };
};

// With a cold cache, the first test to render a screen also compiles much of React Native.
module.exports = { projects: [project("android"), project("ios")], testTimeout: 180_000 };
