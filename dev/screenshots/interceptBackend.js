import { CMMS_PORT, EMULATOR_PORTS } from '../devConfig.js';

const RESPONSE_HEADERS = { 'Access-Control-Allow-Origin': '*' };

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
        ['runQuery', () => [{ readTime: new Date().toISOString() }]],
    ]);

    async function handleRequest(route, request) {
        if (network === 'offline' || network === 'unreachable') {
            await route.abort();
            return;
        }
        const operation = new URL(request.url()).pathname.split(/[/:]/).at(-1);
        const buildResponse = handlersByOperation.get(operation);
        if (network === 'online' && buildResponse) {
            const json = await buildResponse(request.postDataJSON());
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
