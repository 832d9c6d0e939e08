const DEVICE_TOKEN = 'fake-device-token';

/** A PushChannel that emits a "work order assigned" message on demand. */
export class FakePushChannel {
    constructor({ permissions }) {
        this.permissions = permissions;
        this.handlers = new Set();
        this.isRegistered = false;
        this.messageCount = 0;
    }

    async register() {
        const status = await this.permissions.checkPermission('notifications');
        this.isRegistered = status === 'granted';
        return this.isRegistered ? DEVICE_TOKEN : null;
    }

    onMessage(handler) {
        this.handlers.add(handler);
        return () => this.handlers.delete(handler);
    }

    async unregister() {
        this.isRegistered = false;
    }

    /** Messages arrive through `emitAssignment`, so there is nothing to fetch. */
    async fetchMessages() {}

    /**
     * Sends one assignment to the handlers. Returns false, and sends nothing, when the channel is
     * not registered.
     *
     * @param {object} assignment `userId` (the assignee), `taskId`, `taskTitle`,
     *     `workOrderNumber`, `assetName` and, optionally, `id`.
     */
    emitAssignment({ userId, ...assignment }) {
        if (!this.isRegistered) {
            return false;
        }
        this.messageCount += 1;
        const id = `${assignment.taskId}_${this.messageCount}`;
        const message = { userId, assignments: [{ id, ...assignment }] };
        this.handlers.forEach((handler) => handler(message));
        return true;
    }
}
