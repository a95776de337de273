const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in `testEnvironmentOptions.timeZone`. A test cannot set TZ: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }

  async teardown() {
    process.env.TZ = 'UTC';
    await super.teardown();
  }
};
