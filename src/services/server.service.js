import { shallow } from 'zustand/vanilla/shallow';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { isSessionError } from '../domain/failures';

/** Sends one user's requests, and records in `state.connection` what their outcomes reveal. */
export class ServerService {
    constructor({ store, backend, clock }) {
        this.store = store;
        this.backend = backend;
        this.clock = clock;
        this.userId = store.getState().profile.id;
    }

    setConnected(isConnected) {
        this.updateConnection({ isConnected });
        this.setReachable(isConnected);
    }

    renewSession(profile) {
        this.store.setState({ profile });
        this.updateConnection({ sessionErrorCode: null });
    }

    checkSessionExpiry() {
        const { profile, connection } = this.store.getState();
        if (
            connection.sessionErrorCode === null &&
            this.clock.getTime() >= profile.sessionExpiresAt
        ) {
            this.updateConnection({ sessionErrorCode: ErrorCode.SESSION_EXPIRED });
        }
    }

    /** Throws the error that any request would fail with now, if there is one. */
    assertCanSend() {
        this.store.assertOpen();
        this.checkSessionExpiry();
        const { isConnected, sessionErrorCode } = this.store.getState().connection;
        if (!isConnected) {
            throw new AppError(ErrorCode.CONNECTION_REQUIRED, 'The device has no network');
        }
        if (sessionErrorCode !== null) {
            throw new AppError(sessionErrorCode, `The session of user ${this.userId} has ended`);
        }
    }

    async sendRequest(runRequest) {
        this.assertCanSend();
        const { profile } = this.store.getState();
        try {
            const result = await runRequest();
            this.setReachable(true);
            return result;
        } catch (error) {
            this.setReachable(error.code !== ErrorCode.NETWORK_UNREACHABLE);
            // A late failure from before the user signed in again does not apply to this session.
            if (isSessionError(error) && this.store.getState().profile === profile) {
                this.updateConnection({ sessionErrorCode: error.code });
            }
            throw error;
        }
    }

    commitWrites(writes) {
        return this.sendRequest(() => this.backend.commitWrites(this.userId, writes));
    }

    claimTask(write) {
        return this.sendRequest(() => this.backend.claimTask(this.userId, write));
    }

    callFunction(functionName, request) {
        return this.sendRequest(() =>
            this.backend.callFunction(this.userId, functionName, request)
        );
    }

    queryDocuments(query) {
        return this.sendPermittedRead(() => this.backend.queryDocuments(this.userId, query));
    }

    countDocuments(query) {
        return this.sendPermittedRead(() => this.backend.countDocuments(this.userId, query));
    }

    /** Reads every page of a query that is ordered by document id. */
    async queryAllDocuments(query) {
        let page = await this.queryDocuments(query);
        const documents = [...page];
        while (page.length === query.limit) {
            page = await this.queryDocuments({ ...query, startAfter: [page.at(-1).id] });
            documents.push(...page);
        }
        return documents;
    }

    /** Resolves to null for a missing document, which the rules deny like an ended session. */
    async readDocument(collection, id) {
        try {
            return await this.sendRequest(() =>
                this.backend.getDocument(this.userId, collection, id)
            );
        } catch (error) {
            if (error.code !== ErrorCode.PERMISSION_DENIED) {
                throw error;
            }
            await this.verifySession();
            return null;
        }
    }

    /** Rejects unless the server is reachable and accepts this session for the profile's site. */
    verifySession() {
        return this.sendPermittedRead(async () => {
            const user = await this.backend.getDocument(this.userId, Collection.USERS, this.userId);
            if (user.siteId !== this.store.getState().profile.siteId) {
                const message = `User ${this.userId} has moved to site ${user.siteId}`;
                throw new AppError(ErrorCode.SESSION_EXPIRED, message);
            }
        });
    }

    /** For a read that the rules allow in every valid session, so that a denial ends the session. */
    sendPermittedRead(runRequest) {
        return this.sendRequest(() =>
            runRequest().catch((error) => {
                throw error.code === ErrorCode.PERMISSION_DENIED
                    ? new AppError(ErrorCode.SESSION_EXPIRED, error.message)
                    : error;
            })
        );
    }

    setReachable(isReachable) {
        const { isConnected, offlineSince } = this.store.getState().connection;
        this.updateConnection({
            offlineSince:
                isReachable && isConnected ? null : (offlineSince ?? this.clock.getTime()),
        });
    }

    updateConnection(changes) {
        const { connection } = this.store.getState();
        const nextConnection = { ...connection, ...changes };
        if (!shallow(connection, nextConnection)) {
            this.store.setState({ connection: nextConnection });
        }
    }
}
