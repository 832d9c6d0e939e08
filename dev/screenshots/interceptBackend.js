import { buildDemoSite } from '../cmms/demo/buildDemoSite.js';
import { CMMS_PORT, EMULATOR_PORTS } from '../devConfig.js';
import { buildQueryResponse } from './buildQueryResponse.js';

const RESPONSE_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const SITE_ID = buildDemoSite().siteId;

/** The app verifies its session by reading its user document. Other reads get no response. */
function buildUserResponse({ documents: [name] }) {
    if (!name.includes('/documents/users/')) {
        return null;
    }
    const readTime = new Date().toISOString();
    const fields = { siteId: { stringValue: SITE_ID }, updatedAt: { timestampValue: readTime } };
    return [{ found: { name, fields, updateTime: readTime }, readTime }];
}

/**
 * Keeps every request of a scenario inside the browser, so that scenarios cannot affect each other.
 *
 * @param {string} initialNetwork With `online`, queries find no changes, and writes and function
 *     calls stay pending unless the scenario answers them. With `pending`, all of these stay
 *     pending. With `unreachable` or `offline`, all of them fail.
 */
export async function interceptBackend(context, initialNetwork) {
    let network = initialNetwork;
    const handlersByOperation = new Map([
        ['batchGet', buildUserResponse],
        ['runQuery', buildQueryResponse],
    ]);

    async function handleRequest(route, request) {
        if (network === 'offline' || network === 'unreachable') {
            await route.abort();
            return;
        }
        const operation = new URL(request.url()).pathname.split(/[/:]/).at(-1);
        const buildResponse = handlersByOperation.get(operation);
        const json =
            network === 'online' ? await buildResponse?.(request.postDataJSON(), request) : null;
        if (json) {
            await route.fulfill({ json, headers: RESPONSE_HEADERS });
        }
    }

    const matchPorts = (ports) => (url) => ports.includes(Number(url.port));
    // Auth keeps its stored user when the server is unreachable.
    await context.route(matchPorts([CMMS_PORT, EMULATOR_PORTS.auth]), (route) => route.abort());
    await context.route(
        matchPorts([EMULATOR_PORTS.firestore, EMULATOR_PORTS.functions]),
        handleRequest
    );

    return {
        setNetwork(nextNetwork) {
            network = nextNetwork;
        },
        /** Reports success for later Firestore writes. */
        acceptWrites() {
            handlersByOperation.set('commit', () => ({ commitTime: new Date().toISOString() }));
        },
        /** The app reads a task after its creation is refused. The rules deny a missing document. */
        denyTaskReads() {
            return context.route(/:batchGet/, (route, request) =>
                request.postData()?.includes('/documents/tasks/')
                    ? route.fulfill({ status: 403, json: {}, headers: RESPONSE_HEADERS })
                    : route.fallback()
            );
        },
        /** Answers the callable `functionName` with `buildResult(request)`. */
        answerFunction(functionName, buildResult) {
            handlersByOperation.set(functionName, async ({ data }) => ({
                result: await buildResult(data),
            }));
        },
        /** Makes the callable `functionName` fail with the ErrorCode `code`. */
        rejectFunction(functionName, code, details = {}) {
            handlersByOperation.set(functionName, () => ({
                error: { status: 'FAILED_PRECONDITION', message: code, details: { code, details } },
            }));
        },
    };
}
