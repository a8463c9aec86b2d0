const { TestEnvironment } = require('jest-environment-node');

/** A test sees only a copy of `process.env`, so the real time zone is set from here. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Asia/Tokyo');
  }

  handleTestEvent({ name }) {
    if (name === 'test_start') this.global.setTimeZone('Asia/Tokyo');
  }
};
