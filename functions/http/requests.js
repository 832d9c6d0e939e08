import { AppError, ErrorCode } from '../shared/errors.js';

export function assertBodySize(request, maxBytes, errorCode = ErrorCode.LIMIT_EXCEEDED) {
    const byteCount = request.rawBody?.length ?? 0;
    if (byteCount > maxBytes) {
        throw new AppError(errorCode, `Body has ${byteCount} bytes; the maximum is ${maxBytes}`, {
            details: { maximum: maxBytes },
        });
    }
}

/** Google's front end appends the client's address. The client can forge the earlier values. */
export function getClientAddress(request) {
    return request.get('X-Forwarded-For')?.split(',').at(-1).trim() ?? '';
}
