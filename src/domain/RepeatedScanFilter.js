/** A code counts as a new scan after it has been out of view for this long. */
const REPEAT_TIMEOUT_MS = 2000;

/** A camera reports a code on every frame. This distinguishes those repeats from a new scan. */
export class RepeatedScanFilter {
    constructor() {
        this.lastSeenTimeByCode = new Map();
    }

    /** Returns whether `code` repeats a recorded scan. A repeat restarts that scan's timeout. */
    checkIsRepeat(code, now) {
        this.lastSeenTimeByCode.forEach((lastSeenTime, recordedCode) => {
            if (Math.abs(now - lastSeenTime) >= REPEAT_TIMEOUT_MS) {
                this.lastSeenTimeByCode.delete(recordedCode);
            }
        });
        const isRepeat = this.lastSeenTimeByCode.has(code);
        if (isRepeat) {
            this.recordScan(code, now);
        }
        return isRepeat;
    }

    recordScan(code, now) {
        this.lastSeenTimeByCode.set(code, now);
    }

    /** For a camera that resumes, and may still be pointed at the same label. */
    restartTimeouts(now) {
        this.lastSeenTimeByCode.forEach((_lastSeenTime, code) => this.recordScan(code, now));
    }

    clearScans() {
        this.lastSeenTimeByCode.clear();
    }
}
