import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { delay } from 'es-toolkit';

const TEMPORARY_DIRECTORY = 'tmp';

function getStoredPath(remoteKey) {
    return `${TEMPORARY_DIRECTORY}/${remoteKey}`;
}

/**
 * A MediaStore that keeps its files in a temporary directory on the device. `shouldFail` and
 * `delayMs` can be assigned at any time and apply to every operation.
 */
export class FakeMediaStore {
    constructor({ files, shouldFail = false, delayMs = 0 }) {
        this.files = files;
        this.shouldFail = shouldFail;
        this.delayMs = delayMs;
    }

    async put(localUri) {
        await this.simulateRequest();
        const remoteKey = `fake/${localUri.split('/').pop()}`;
        await this.files.copyFile(localUri, getStoredPath(remoteKey));
        return remoteKey;
    }

    async remove(remoteKey) {
        await this.simulateRequest();
        await this.files.removeFile(getStoredPath(remoteKey));
    }

    async downloadFile(remoteKey, path) {
        await this.simulateRequest();
        await this.files.copyFile(this.files.getUri(getStoredPath(remoteKey)), path);
    }

    async simulateRequest() {
        if (this.delayMs > 0) {
            await delay(this.delayMs);
        }
        if (this.shouldFail) {
            throw new AppError(
                ErrorCode.MEDIA_TRANSFER_FAILED,
                'FakeMediaStore.shouldFail is true'
            );
        }
    }
}
