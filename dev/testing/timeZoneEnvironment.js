const { TestEnvironment } = require('jest-environment-node');

/** Gives tests a global `setTimeZone`. Their own `process.env` is a copy, which Node ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
