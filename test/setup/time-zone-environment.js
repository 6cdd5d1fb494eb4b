const { TestEnvironment } = require("jest-environment-node");

const DEFAULT_TIME_ZONE = process.env.TZ;

/** Gives tests `setDeviceTimeZone(name)`. A test's own `process.env` is a copy, so setting TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setDeviceTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = DEFAULT_TIME_ZONE;
  }
};
