const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|build)/'],
};

/** Zones with a daylight-saving change at 02:00, at midnight and of 30 minutes, and the furthest from UTC. */
const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

function defineNodeProject(timeZone, testMatch) {
  return {
    ...sharedConfig,
    displayName: timeZone,
    testMatch,
    testEnvironment: '<rootDir>/test/jest/timeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    setupFiles: ['<rootDir>/test/jest/setupProperties.ts'],
  };
}

/** Packages that resolve to ES modules under React Native's export conditions. */
const ES_MODULE_PACKAGES = ['country-to-currency', 'react-error-boundary'];

function definePhoneProject(platform) {
  const [packagesPattern, ...otherPatterns] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{device,hooks,components,screens}/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [`${packagesPattern}(?!${ES_MODULE_PACKAGES.join('|')})`, ...otherPatterns],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupNative.ts'],
  };
}

module.exports = {
  // With a cold cache, the first render in a file also transforms React Native's lazily required modules.
  testTimeout: 180_000,
  projects: [
    defineNodeProject('UTC', ['<rootDir>/{rules,store}/**/*.test.ts']),
    ...TIME_ZONES.map((timeZone) =>
      defineNodeProject(timeZone, ['<rootDir>/rules/{calendar,schedule,fees,events}/**/*.test.ts']),
    ),
    definePhoneProject('ios'),
    definePhoneProject('android'),
  ],
};
