/** The faults injected into one site, each waiting for the requests that it applies to. */
export class FaultQueue {
    constructor() {
        this.faults = [];
    }

    addFault(fault) {
        this.faults.push({ ...fault, remainingCount: fault.count ?? Infinity });
    }

    clearFaults() {
        this.faults = [];
    }

    /** Returns the oldest fault that applies to the request, if any, and counts it as used once. */
    takeFault(route, recordId) {
        const fault = this.faults.find(
            (candidate) =>
                candidate.remainingCount > 0 &&
                candidate.route === route &&
                (candidate.recordId === undefined || candidate.recordId === recordId)
        );
        if (fault) {
            fault.remainingCount -= 1;
        }
        return fault;
    }
}
