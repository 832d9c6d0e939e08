import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { Mutex, pick } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { buildLatestNotificationQuery, buildNotificationsQuery } from '../../domain/queries';

/**
 * What is stored for a registered user.
 *
 * @typedef {object} Registration
 * @property {string} deviceToken
 * @property {boolean} hasBaseline Whether `cursor` has been moved past the notifications that
 *     existed before registration.
 * @property {{ updatedAtMicros: number, id: string }|null} cursor Each poll reads from here.
 * @property {string[]} deliveredIds The delivered notifications after `cursor`.
 * @property {number} lastDeliveredAt Device time.
 */

const DATABASE_NAME = 'push-channel';

/**
 * Timestamps can commit out of order, so the cursor stays before a delivered notification for
 * this long.
 */
const COMMIT_WINDOW_MS = 120_000;

const TRANSIENT_CODES = [ErrorCode.NETWORK_UNREACHABLE, ErrorCode.SERVER_UNAVAILABLE];
const ASSIGNMENT_FIELDS = ['id', 'taskId', 'taskTitle', 'workOrderNumber', 'assetName'];

function getCursor(notification) {
    return notification ? pick(notification, ['updatedAtMicros', 'id']) : null;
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
        this.mutex = new Mutex();
        /** Incremented by `unregister`, which invalidates every operation that is in progress. */
        this.generation = 0;
    }

    async register() {
        if ((await this.permissions.checkPermission('notifications')) !== 'granted') {
            await this.unregister();
            return null;
        }
        const result = await this.updateRegistration(async (user, storedRegistration) => ({
            registration: storedRegistration ?? (await this.createRegistration(user)),
        }));
        return result?.registration.deviceToken ?? null;
    }

    onMessage(handler) {
        this.handlers.add(handler);
        return () => this.handlers.delete(handler);
    }

    async unregister() {
        this.generation += 1;
        await this.database.removeMany(await this.database.getAllKeys());
    }

    async fetchMessages() {
        const result = await this.updateRegistration(
            (user, registration) => registration && this.pollNotifications(user, registration)
        );
        if (result?.message) {
            this.handlers.forEach((handler) => handler(result.message));
        }
    }

    /**
     * Calls `operation` with the signed-in user and their Registration, one call at a time, and
     * stores the `registration` of its result. Returns that result, or null when it is obsolete.
     */
    async updateRegistration(operation) {
        const { generation } = this;
        await this.mutex.acquire();
        try {
            const user = await this.backend.getSignedInUser();
            if (!user) {
                return null;
            }
            const { [user.userId]: json } = await this.database.getMany([user.userId]);
            const result = await operation(user, json ? JSON.parse(json) : null);
            if (generation !== this.generation) {
                return null;
            }
            if (result?.registration) {
                await this.database.setMany({ [user.userId]: JSON.stringify(result.registration) });
            }
            return result;
        } finally {
            this.mutex.release();
        }
    }

    async createRegistration(user) {
        const registration = {
            deviceToken: createUuid(),
            hasBaseline: false,
            cursor: null,
            deliveredIds: [],
            lastDeliveredAt: 0,
        };
        try {
            return await this.addBaseline(user, registration);
        } catch (error) {
            if (!TRANSIENT_CODES.includes(error.code)) {
                throw error;
            }
            // The first poll that reaches the server adds the baseline.
            return registration;
        }
    }

    async addBaseline(user, registration) {
        const query = buildLatestNotificationQuery(user);
        const [latestNotification] = await this.backend.queryDocuments(user.userId, query);
        return { ...registration, hasBaseline: true, cursor: getCursor(latestNotification) };
    }

    /** Returns the changed `registration` and the `message` to deliver, each only if there is one. */
    async pollNotifications(user, registration) {
        if (!registration.hasBaseline) {
            return { registration: await this.addBaseline(user, registration) };
        }
        // The absolute value covers a device clock that was set backwards.
        const idleMs = Math.abs(this.getTime() - registration.lastDeliveredAt);
        const notifications = await this.readNotifications(user, registration.cursor);
        const deliveredIds = new Set(registration.deliveredIds);
        const assignments = notifications
            .filter(({ id }) => !deliveredIds.has(id))
            .map((notification) => pick(notification, ASSIGNMENT_FIELDS));

        if (assignments.length > 0) {
            return {
                registration: {
                    ...registration,
                    deliveredIds: notifications.map(({ id }) => id),
                    lastDeliveredAt: this.getTime(),
                },
                message: { userId: user.userId, assignments },
            };
        }
        if (notifications.length > 0 && idleMs >= COMMIT_WINDOW_MS) {
            const cursor = getCursor(notifications.at(-1));
            return { registration: { ...registration, cursor, deliveredIds: [] } };
        }
        return {};
    }

    async readNotifications(user, cursor) {
        const query = buildNotificationsQuery({ ...user, cursor });
        const page = await this.backend.queryDocuments(user.userId, query);
        if (page.length < query.limit) {
            return page;
        }
        return [...page, ...(await this.readNotifications(user, getCursor(page.at(-1))))];
    }
}
