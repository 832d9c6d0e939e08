import { delay } from 'es-toolkit';
import { FaultType } from '../faults.js';
import { HttpError } from './HttpError.js';

/**
 * Replies to one CMMS API request, applying the site's next fault for `route` and `recordId`.
 *
 * @param {(injectedRefusal: object|null) => object|Buffer} commitRequest Does the work and returns
 *   the response body. It decides whether an injected refusal applies, because a repeat of a
 *   committed request must not be refused.
 */
export async function sendReply(response, { site, route, recordId }, commitRequest) {
    const fault = site.faults.takeFault(route, recordId);
    const faultType = fault?.type ?? null;
    site.requestLog.push({ route, method: response.req.method, recordId, faultType });

    if (faultType === FaultType.NO_REPLY) {
        return;
    }
    if (faultType === FaultType.ERROR_STATUS) {
        throw new HttpError(fault.status ?? 503, 'INJECTED_FAULT', `Injected fault on ${route}`);
    }
    if (faultType === FaultType.DELAY) {
        await delay(fault.delayMs);
    }

    const body = commitRequest(
        faultType === FaultType.REFUSAL
            ? { status: fault.status ?? 422, code: fault.code, message: fault.message }
            : null
    );

    if (faultType === FaultType.DROP_REPLY) {
        response.destroy();
    } else if (faultType === FaultType.MALFORMED_REPLY) {
        response.type('html').send('<h1>Down for maintenance</h1>');
    } else {
        response.send(body);
    }
}
