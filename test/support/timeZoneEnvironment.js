const { TestEnvironment } = require("jest-environment-node");

/** Tests see a copy of `process.env`, so only an environment can set the `TZ` that `Date` reads. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = this.initialTimeZone;
  }
};
