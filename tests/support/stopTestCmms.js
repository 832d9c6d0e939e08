// Jest's globalTeardown.
const { once } = require('node:events');

module.exports = async function stopTestCmms() {
    const wasRunning = global.testCmmsProcess?.kill();
    if (wasRunning) {
        await once(global.testCmmsProcess, 'exit');
    }
};
