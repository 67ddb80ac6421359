const { TestEnvironment: NodeEnvironment } = require('jest-environment-node');
const { DEFAULT_TIME_ZONE } = require('./defaultTime');

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Controls the time zone from outside the sandbox, where `process.env` is only a copy. */
module.exports = class TestEnvironment extends NodeEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setProcessTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};
