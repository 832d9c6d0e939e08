import { AppError } from '@shiftwrench/functions/shared/errors';
import { pick } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';
import {
    buildLatestNotificationQuery,
    buildNotificationsQuery,
    getCursor,
} from '../../domain/queries';
import { createSerialQueue } from '../../utils/concurrency';

/**
 * What is stored for each user.
 *
 * @typedef {object} PollState
 * @property {import('../../domain/queries').Cursor|null} cursor Each poll reads from here.
 * @property {string[]} deliveredIds The delivered notifications after `cursor`.
 * @property {number} lastDeliveredAt Device time.
 */

const DATABASE_NAME = 'push-channel';
const DEVICE_TOKEN_KEY = 'deviceToken';

/**
 * Timestamps can commit out of order, so the cursor stays before a delivered notification for
 * this long.
 */
const COMMIT_WINDOW_MS = 120_000;

const ASSIGNMENT_FIELDS = ['id', 'taskId', 'taskTitle', 'workOrderNumber', 'assetName'];

/** Returns a PollState that skips `notification`, if there is one, and everything before it. */
function buildStateAfter(notification) {
    const cursor = notification ? getCursor(notification) : null;
    return { cursor, deliveredIds: [], lastDeliveredAt: 0 };
}

/**
 * The PushChannel of release builds. It reads the signed-in user's `notifications` collection on
 * each sync, so it cannot wake a closed app. A push vendor's channel would replace this class.
 */
export class PollingPushChannel {
    constructor({ backend, storage, permissions, getTime = Date.now }) {
        this.backend = backend;
        this.database = storage.openDatabase(DATABASE_NAME);
        this.permissions = permissions;
        this.getTime = getTime;
        this.handlers = new Set();
        this.runExclusive = createSerialQueue();
        /** Incremented by `unregister`, which discards the result of a queued or running poll. */
        this.generation = 0;
    }

    /** Works offline. The registration is stored and lasts until `unregister`. */
    async register() {
        if ((await this.permissions.checkPermission('notifications')) !== 'granted') {
            await this.unregister();
            return null;
        }
        const storedToken = await this.readValue(DEVICE_TOKEN_KEY);
        if (storedToken) {
            return storedToken;
        }
        const deviceToken = generateUuid();
        await this.writeValue(DEVICE_TOKEN_KEY, deviceToken);
        try {
            await this.fetchMessages();
        } catch (error) {
            // A failed request is repeated by the next sync, which also reports it.
            if (!(error instanceof AppError)) {
                throw error;
            }
        }
        return deviceToken;
    }

    onMessage(handler) {
        this.handlers.add(handler);
        return () => this.handlers.delete(handler);
    }

    async unregister() {
        this.generation += 1;
        await this.database.removeMany(await this.database.getAllKeys());
    }

    fetchMessages() {
        const { generation } = this;
        return this.runExclusive(() => this.deliverNewNotifications(generation));
    }

    async deliverNewNotifications(generation) {
        if (!(await this.readValue(DEVICE_TOKEN_KEY))) {
            return;
        }
        const user = await this.backend.getSignedInUser();
        const stateKey = `pollState/${user.userId}`;
        const storedState = await this.readValue(stateKey);
        const { state, assignments } = storedState
            ? await this.pollNotifications(user, storedState)
            : await this.skipExistingNotifications(user);
        if (generation !== this.generation || state === storedState) {
            return;
        }
        await this.writeValue(stateKey, state);
        if (assignments.length > 0) {
            this.handlers.forEach((handler) => handler({ userId: user.userId, assignments }));
        }
    }

    /** The first poll after registration delivers nothing, however long the user's history is. */
    async skipExistingNotifications(user) {
        const query = buildLatestNotificationQuery(user);
        const [latestNotification] = await this.backend.queryDocuments(user.userId, query);
        return { state: buildStateAfter(latestNotification), assignments: [] };
    }

    async pollNotifications(user, state) {
        // The absolute value covers a device clock that was set backwards.
        const idleMs = Math.abs(this.getTime() - state.lastDeliveredAt);
        const notifications = await this.readNotifications(user, state.cursor);
        const deliveredIds = new Set(state.deliveredIds);
        const assignments = notifications
            .filter(({ id }) => !deliveredIds.has(id))
            .map((notification) => pick(notification, ASSIGNMENT_FIELDS));

        if (assignments.length > 0) {
            const nextState = {
                cursor: state.cursor,
                deliveredIds: notifications.map(({ id }) => id),
                lastDeliveredAt: this.getTime(),
            };
            return { state: nextState, assignments };
        }
        const canAdvanceCursor = notifications.length > 0 && idleMs >= COMMIT_WINDOW_MS;
        return {
            state: canAdvanceCursor ? buildStateAfter(notifications.at(-1)) : state,
            assignments,
        };
    }

    async readNotifications(user, cursor) {
        const query = { ...buildNotificationsQuery(user), startAfter: cursor };
        const page = await this.backend.queryDocuments(user.userId, query);
        if (page.length < query.limit) {
            return page;
        }
        return [...page, ...(await this.readNotifications(user, getCursor(page.at(-1))))];
    }

    async readValue(key) {
        const { [key]: json } = await this.database.getMany([key]);
        return json ? JSON.parse(json) : null;
    }

    writeValue(key, value) {
        return this.database.setMany({ [key]: JSON.stringify(value) });
    }
}
