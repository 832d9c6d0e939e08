/** A Clock that advances only when a test calls one of its methods. */
export class FakeClock {
    constructor(time = Date.now()) {
        this.time = time;
        this.timers = new Set();
    }

    getTime() {
        return this.time;
    }

    scheduleCallback(callback, delayMs) {
        const timer = { callback, remainingMs: delayMs };
        this.timers.add(timer);
        return () => {
            this.timers.delete(timer);
        };
    }

    /** Changes the time of day as a user would in the system settings: no callback fires. */
    setTime(time) {
        this.time = time;
    }

    /** Each callback that became due fires once, as it does when a suspended app resumes. */
    advanceSeconds(seconds) {
        const elapsedMs = seconds * 1000;
        this.time += elapsedMs;
        for (const timer of [...this.timers]) {
            timer.remainingMs -= elapsedMs;
            if (timer.remainingMs <= 0 && this.timers.delete(timer)) {
                timer.callback();
            }
        }
    }

    advanceMinutes(minutes) {
        this.advanceSeconds(minutes * 60);
    }

    advanceHours(hours) {
        this.advanceMinutes(hours * 60);
    }
}
