const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = 'America/New_York';

/**
 * Gives tests a global `setTimeZone(name)`, and restores DEFAULT_TIME_ZONE before each test.
 * A test cannot set `process.env.TZ` itself, because Jest hands it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = DEFAULT_TIME_ZONE;
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
