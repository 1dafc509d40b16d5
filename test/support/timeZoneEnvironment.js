const BaseEnvironment = require('./environment.js');

/** Adds `setTimeZone`. A test cannot set TZ itself, because its `process.env` is a copy that Node does not watch. */
module.exports = class TimeZoneEnvironment extends BaseEnvironment {
  async setup() {
    await super.setup();
    this.initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
