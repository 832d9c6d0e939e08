import path from 'node:path';
import { Collection } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';

const { USERS, WORK_ORDERS, ASSETS, ASSET_HISTORY, METER_READINGS } = Collection;

/** No action or check uses the results of these queries, which are a fifth of all requests. */
function isQuerySkipped(query) {
    const isChangeFeed = query.orderBy[0][0] === 'updatedAt';
    const collections = isChangeFeed
        ? [USERS, WORK_ORDERS, ASSETS]
        : [ASSET_HISTORY, METER_READINGS];
    return collections.includes(query.path);
}

function describeWrite({ id, fields, isCreation, sequenceNumber }) {
    return `#${sequenceNumber} ${id} ${isCreation ? 'create' : JSON.stringify(fields)}`;
}

/**
 * The adapters of one launch of the app. Once it is killed, its code can still run, but nothing that
 * it does reaches the storage, the files or the network.
 */
export class AppProcess {
    /**
     * `onRecordSent(id, userId)` is called when a record leaves the device. A file transfer names no
     * user: it carries the token of whoever is signed in.
     */
    constructor({ adapters, network, onFault, onRecordSent }) {
        this.network = network;
        this.onFault = onFault;
        this.onRecordSent = onRecordSent;
        this.storage = adapters.storage;
        this.isKilled = false;
        /** `{ remainingWriteCount, isWriteCommitted }` */
        this.scheduledKill = null;
        this.adapters = {
            ...adapters,
            storage: { openDatabase: (name) => this.wrapDatabase(name) },
            files: this.wrapFiles(adapters.files),
            backend: this.wrapBackend(adapters.backend),
            mediaStore: this.wrapMediaStore(adapters.mediaStore),
        };
    }

    /** Resolves to whether the write was committed. */
    async runWrite(label, commitWrite) {
        if (this.isKilled) {
            return false;
        }
        if (this.scheduledKill !== null) {
            this.scheduledKill.remainingWriteCount -= 1;
        }
        if (this.scheduledKill?.remainingWriteCount === 0) {
            const { isWriteCommitted } = this.scheduledKill;
            this.isKilled = true;
            this.onFault(`app killed ${isWriteCommitted ? 'after' : 'before'} a write`, label);
            if (!isWriteCommitted) {
                return false;
            }
        }
        await commitWrite();
        return true;
    }

    assertFreeSpace() {
        if (this.storage.isFull) {
            throw new AppError(ErrorCode.STORAGE_WRITE_FAILED, 'The disk is full');
        }
    }

    async sendRequest(requestKind, label, runRequest) {
        if (this.isKilled) {
            throw new AppError(ErrorCode.SIGNED_OUT, 'The process was killed');
        }
        return this.network.sendRequest(requestKind, label, runRequest);
    }

    wrapDatabase(name) {
        const database = this.storage.openDatabase(name);
        const writeKeys = async (keys, commitWrite) => {
            if (!(await this.runWrite(keys.join(' '), commitWrite))) {
                throw new Error('The process was killed');
            }
        };
        return {
            ...database,
            setMany: (values) => writeKeys(Object.keys(values), () => database.setMany(values)),
            removeMany: (keys) => writeKeys(keys, () => database.removeMany(keys)),
        };
    }

    wrapFiles(files) {
        const createFile = async (filePath, commitWrite) => {
            this.assertFreeSpace();
            await this.runWrite(filePath, commitWrite);
        };
        return {
            getUri: (filePath) => files.getUri(filePath),
            resolveImageUri: (filePath) => files.resolveImageUri(filePath),
            listFiles: (directory) => files.listFiles(directory),
            moveFile: (uri, filePath) => createFile(filePath, () => files.moveFile(uri, filePath)),
            writeBase64: (filePath, base64) =>
                createFile(filePath, () => files.writeBase64(filePath, base64)),
            removeFile: (filePath) => this.runWrite(filePath, () => files.removeFile(filePath)),
        };
    }

    wrapBackend(backend) {
        const sendWrites = (userId, writes, runRequest) =>
            this.sendRequest('write', writes.map(describeWrite).join(), () => {
                writes.forEach((write) => this.onRecordSent(write.id, userId));
                return runRequest();
            });
        return {
            signIn: (input) => this.sendRequest('signIn', 'signIn', () => backend.signIn(input)),
            signOut: async () => {
                if (!this.isKilled) {
                    await backend.signOut();
                }
            },
            getDocument: (userId, collection, id) =>
                this.sendRequest('read', id, () => backend.getDocument(userId, collection, id)),
            queryDocuments: async (userId, query) =>
                isQuerySkipped(query)
                    ? []
                    : this.sendRequest('read', query.path, () =>
                          backend.queryDocuments(userId, query)
                      ),
            countDocuments: (userId, query) =>
                this.sendRequest('read', query.path, () => backend.countDocuments(userId, query)),
            commitWrites: (userId, writes) =>
                sendWrites(userId, writes, () => backend.commitWrites(userId, writes)),
            claimTask: (userId, write) =>
                sendWrites(userId, [write], () => backend.claimTask(userId, write)),
            callFunction: (userId, name, request) =>
                this.sendRequest('call', name, () => backend.callFunction(userId, name, request)),
        };
    }

    wrapMediaStore(mediaStore) {
        const transferFile = (method, uri, runRequest) => {
            const entryId = path.parse(uri).name;
            return this.sendRequest('media', `${method} file ${entryId}`, () => {
                this.onRecordSent(entryId);
                return runRequest();
            });
        };
        return {
            put: (uri, kind) => transferFile('put', uri, () => mediaStore.put(uri, kind)),
            remove: (key) => transferFile('remove', key, () => mediaStore.remove(key)),
        };
    }
}
