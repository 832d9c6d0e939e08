import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken, signOut } from 'firebase/auth';
import {
    connectFirestoreEmulator,
    doc,
    getCount,
    getDoc,
    getDocs,
    getFirestore,
    runTransaction,
    setLogLevel,
    writeBatch,
} from 'firebase/firestore/lite';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { FunctionName } from '@shiftwrench/functions/shared/constants';
import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { convertFirebaseError } from './firebaseErrors';
import {
    convertQuery,
    convertQueryFilters,
    convertSnapshot,
    convertWriteFields,
} from './firestoreConverters';

const DEFAULT_REQUEST_TIMEOUT_MS = 15_000;
/** A function may start cold and then wait for the CMMS, so it gets a multiple of the timeout. */
const FUNCTION_TIMEOUT_FACTOR = 4;

/**
 * Auth, Firestore Lite and the callable functions. Every request has a timeout and rejects with an
 * AppError. A request names its user, so it is never sent with the next user's token.
 */
export class FirebaseBackend {
    constructor({
        firebaseOptions,
        functionsRegion = 'us-central1',
        authPersistence,
        emulator,
        appName,
        requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
    }) {
        // Firestore Lite logs the payload of a failed request, task text included.
        setLogLevel('silent');
        const { projectId } = firebaseOptions;
        this.requestTimeoutMs = requestTimeoutMs;
        this.functionTimeoutMs = requestTimeoutMs * FUNCTION_TIMEOUT_FACTOR;
        this.app = initializeApp(firebaseOptions, appName);
        this.auth = initializeAuth(this.app, { persistence: authPersistence });
        this.firestore = getFirestore(this.app);
        this.functions = getFunctions(this.app);
        this.functionsUrl = `https://${functionsRegion}-${projectId}.cloudfunctions.net`;
        if (emulator) {
            const { host, ports } = emulator;
            connectAuthEmulator(this.auth, `http://${host}:${ports.auth}`, {
                disableWarnings: true,
            });
            connectFirestoreEmulator(this.firestore, host, ports.firestore);
            this.functionsUrl = `http://${host}:${ports.functions}/${projectId}/${functionsRegion}`;
        }
    }

    /** Resolves to `{ profile, serverTime, sessionExpiresAt }`. */
    async signIn(credentials) {
        const functionName = FunctionName.EXCHANGE_CREDENTIALS;
        const { customToken, ...session } = await this.sendRequest(
            functionName,
            () => this.invokeCallable(functionName, credentials),
            this.functionTimeoutMs
        );
        await this.sendRequest('signIn', () => signInWithCustomToken(this.auth, customToken));
        return session;
    }

    signOut() {
        return this.sendRequest('signOut', () => signOut(this.auth));
    }

    getSignedInUser() {
        return this.sendRequest('getSignedInUser', async () => {
            const user = await this.getAuthUser();
            const { claims } = await user.getIdTokenResult();
            return { userId: user.uid, siteId: claims.siteId };
        });
    }

    getIdToken() {
        return this.sendRequest('getIdToken', async () => (await this.getAuthUser()).getIdToken());
    }

    getFunctionUrl(functionName) {
        return `${this.functionsUrl}/${functionName}`;
    }

    getDocument(userId, collection, id) {
        return this.sendUserRequest(userId, 'getDocument', async () =>
            convertSnapshot(await getDoc(doc(this.firestore, collection, id)))
        );
    }

    queryDocuments(userId, query) {
        return this.sendUserRequest(userId, 'queryDocuments', async () => {
            const result = await getDocs(convertQuery(this.firestore, query));
            return result.docs.map(convertSnapshot);
        });
    }

    countDocuments(userId, query) {
        return this.sendUserRequest(userId, 'countDocuments', async () => {
            const result = await getCount(convertQueryFilters(this.firestore, query));
            return result.data().count;
        });
    }

    /** Commits all of `writes` or none. */
    commitWrites(userId, writes) {
        return this.sendUserRequest(userId, 'commitWrites', () => {
            const batch = writeBatch(this.firestore);
            for (const write of writes) {
                const reference = doc(this.firestore, write.collection, write.id);
                if (write.isCreation) {
                    batch.set(reference, convertWriteFields(write));
                } else {
                    batch.update(reference, convertWriteFields(write));
                }
            }
            return batch.commit();
        });
    }

    /** Commits `write` if the task has no assignee, and otherwise rejects with TASK_ALREADY_TAKEN. */
    claimTask(userId, write) {
        const reference = doc(this.firestore, write.collection, write.id);
        const updateIfUnassigned = async (transaction) => {
            const snapshot = await transaction.get(reference);
            if (snapshot.get('assigneeId') !== null) {
                throw new AppError(
                    ErrorCode.TASK_ALREADY_TAKEN,
                    `Task ${write.id} has an assignee`
                );
            }
            transaction.update(reference, convertWriteFields(write));
        };
        return this.sendUserRequest(userId, 'claimTask', () =>
            runTransaction(this.firestore, updateIfUnassigned, { maxAttempts: 1 })
        );
    }

    callFunction(userId, functionName, request) {
        return this.sendUserRequest(
            userId,
            functionName,
            () => this.invokeCallable(functionName, request),
            this.functionTimeoutMs
        );
    }

    dispose() {
        return deleteApp(this.app);
    }

    async invokeCallable(functionName, request) {
        const callable = httpsCallableFromURL(this.functions, this.getFunctionUrl(functionName), {
            timeout: this.functionTimeoutMs,
        });
        return (await callable(request)).data;
    }

    async getAuthUser() {
        await this.auth.authStateReady();
        if (this.auth.currentUser === null) {
            throw new AppError(ErrorCode.SESSION_EXPIRED, 'Firebase Auth has no signed-in user');
        }
        return this.auth.currentUser;
    }

    sendUserRequest(userId, operationName, runRequest, timeoutMs) {
        const runAuthenticatedRequest = async () => {
            // A callable that cannot refresh the token sends its request without one.
            await (await this.getAuthUser()).getIdToken();
            if (this.auth.currentUser?.uid !== userId) {
                throw new AppError(ErrorCode.SESSION_EXPIRED, `User ${userId} is not signed in`);
            }
            return runRequest();
        };
        return this.sendRequest(operationName, runAuthenticatedRequest, timeoutMs);
    }

    async sendRequest(operationName, runRequest, timeoutMs = this.requestTimeoutMs) {
        let timeoutId;
        const timeout = new Promise((_resolve, reject) => {
            timeoutId = setTimeout(() => {
                const message = `${operationName} timed out after ${timeoutMs} ms`;
                reject(new AppError(ErrorCode.NETWORK_UNREACHABLE, message));
            }, timeoutMs);
        });
        try {
            return await Promise.race([runRequest(), timeout]);
        } catch (error) {
            throw convertFirebaseError(error, operationName);
        } finally {
            clearTimeout(timeoutId);
        }
    }
}
