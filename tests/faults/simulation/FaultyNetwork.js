import { setImmediate as waitForNextMacrotask } from 'node:timers/promises';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { mapValues, remove } from 'es-toolkit';
import { forkRandom } from './random';

const NetworkFault = Object.freeze({
    REQUEST_DROPPED: 'request dropped',
    REPLY_LOST: 'reply lost',
    /** The sender is told that it failed, and the server receives it some steps later. */
    REQUEST_LATE: 'request late',
    /** The server replies now, and the sender receives the reply some steps later. */
    REPLY_LATE: 'reply late',
    CONCURRENT_DUPLICATE: 'concurrent duplicate',
    LATE_DUPLICATE: 'late duplicate',
    /** The request is pending for some steps and then times out. */
    NO_REPLY: 'no reply',
    SESSION_REJECTED: 'session rejected',
});

/** A fault is listed once for each unit of its weight. */
const WRITE_FAULTS = [
    ...Object.values(NetworkFault),
    NetworkFault.REPLY_LOST,
    NetworkFault.REPLY_LOST,
    NetworkFault.REQUEST_LATE,
    NetworkFault.LATE_DUPLICATE,
    NetworkFault.LATE_DUPLICATE,
];
const READ_FAULTS = [NetworkFault.REQUEST_DROPPED, NetworkFault.REPLY_LATE, NetworkFault.NO_REPLY];
const SIGN_IN_FAULTS = [NetworkFault.REQUEST_DROPPED, NetworkFault.REPLY_LOST];

const FAULT_PROFILE_BY_REQUEST_KIND = {
    read: { probability: 0.05, faults: READ_FAULTS },
    write: { probability: 0.3, faults: WRITE_FAULTS },
    call: { probability: 0.45, faults: WRITE_FAULTS },
    media: { probability: 0.35, faults: WRITE_FAULTS },
    signIn: { probability: 0.15, faults: SIGN_IN_FAULTS },
};

const MAX_REPLY_DELAY_STEPS = 6;
const MAX_REQUEST_DELAY_STEPS = 20;

/** One device's link to the server. Delays are counted in steps, so no real timeout elapses. */
export class FaultyNetwork {
    /** `getUserId` returns the user whose token a request would carry now. */
    constructor({ random, getUserId, onFault }) {
        this.randomByRequestKind = mapValues(FAULT_PROFILE_BY_REQUEST_KIND, () =>
            forkRandom(random)
        );
        this.getUserId = getUserId;
        this.onFault = onFault;
        this.areFaultsEnabled = false;
        this.requestsInFlight = new Set();
        /** Each is `{ remainingSteps, userId, runEvent }`. */
        this.delayedEvents = [];
    }

    async sendRequest(requestKind, label, runRequest) {
        const random = this.randomByRequestKind[requestKind];
        const { probability, faults } = FAULT_PROFILE_BY_REQUEST_KIND[requestKind];
        const deliverRequest = () => this.trackRequest(runRequest());
        if (!this.areFaultsEnabled || random.getFraction() >= probability) {
            return deliverRequest();
        }
        const fault = random.pickItem(faults);
        this.onFault(fault, label);
        switch (fault) {
            case NetworkFault.REPLY_LATE:
                return deliverRequest().finally(() => this.delayReply(random));
            case NetworkFault.CONCURRENT_DUPLICATE:
                deliverRequest();
                return deliverRequest();
            case NetworkFault.LATE_DUPLICATE:
                this.delayRequest(random, deliverRequest);
                return deliverRequest();
            case NetworkFault.SESSION_REJECTED:
                throw new AppError(ErrorCode.SESSION_EXPIRED, `Injected fault "${fault}"`);
            case NetworkFault.REQUEST_DROPPED:
                break;
            case NetworkFault.REPLY_LOST:
                await Promise.allSettled([deliverRequest()]);
                break;
            case NetworkFault.REQUEST_LATE:
                this.delayRequest(random, deliverRequest);
                break;
            case NetworkFault.NO_REPLY:
                await this.delayReply(random);
                break;
        }
        throw new AppError(ErrorCode.NETWORK_UNREACHABLE, `Injected fault "${fault}"`);
    }

    /** Runs the events that are due. A late request needs its sender's token, so it waits for it. */
    advanceStep() {
        this.delayedEvents.forEach((event) => (event.remainingSteps -= 1));
        const isDue = ({ remainingSteps, userId }) =>
            (remainingSteps <= 0 || !this.areFaultsEnabled) &&
            (userId === undefined || userId === this.getUserId());
        remove(this.delayedEvents, isDue).forEach((event) => event.runEvent());
    }

    /** Resolves when the device has reacted to every reply that is not being delayed. */
    async waitUntilIdle() {
        do {
            await Promise.all(this.requestsInFlight);
            await waitForNextMacrotask();
        } while (this.requestsInFlight.size > 0);
    }

    trackRequest(request) {
        const completion = Promise.allSettled([request]).then(() =>
            this.requestsInFlight.delete(completion)
        );
        this.requestsInFlight.add(completion);
        return request;
    }

    delayRequest(random, runEvent) {
        const remainingSteps = random.getInteger(1, MAX_REQUEST_DELAY_STEPS);
        this.delayedEvents.push({ remainingSteps, userId: this.getUserId(), runEvent });
    }

    async delayReply(random) {
        const remainingSteps = random.getInteger(1, MAX_REPLY_DELAY_STEPS);
        if (this.areFaultsEnabled) {
            await new Promise((runEvent) => this.delayedEvents.push({ remainingSteps, runEvent }));
        }
    }
}
