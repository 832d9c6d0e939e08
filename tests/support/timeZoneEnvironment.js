// A Jest environment with the global `setTimeZone(name)`. A test's own `process.env` is a copy, so
// assigning TZ there would not change the time zone.
const { TestEnvironment } = require('jest-environment-node');

function setTimeZone(timeZone) {
    process.env.TZ = timeZone;
}

module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
        this.global.setTimeZone = setTimeZone;
    }

    async teardown() {
        setTimeZone(this.originalTimeZone);
        await super.teardown();
    }
};
