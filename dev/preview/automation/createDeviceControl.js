/** The methods of createPreviewControl, which runs in the page. */
const FORWARDED_METHOD_NAMES = [
    'advanceClock',
    'captureScene',
    'emitPush',
    'expireSession',
    'finishFirstDownload',
    'runBackgroundFetch',
    'setAppState',
    'signIn',
    'suspendApp',
    'updateDeviceSettings',
];
const SIGNATURE_POINT_COUNT = 48;

/** Returns the Node side of the preview's controls. Every method is asynchronous. */
export function createDeviceControl(page) {
    const callMethod = (methodName, ...methodArguments) =>
        page.evaluate(
            ([name, values]) => window.previewControl[name](...values),
            [methodName, methodArguments]
        );

    return {
        ...Object.fromEntries(
            FORWARDED_METHOD_NAMES.map((name) => [name, callMethod.bind(null, name)])
        ),

        /** Starts the app, or restarts it on the same storage. */
        async startApp() {
            await page.goto('/?view=app');
            await page.waitForFunction(() => window.previewControl !== undefined);
        },

        /** Runs `pageFunction(previewControl, argument)` in the page, where it has no closure. */
        async runInApp(pageFunction, argument) {
            const controlHandle = await page.evaluateHandle(() => window.previewControl);
            return controlHandle.evaluate(pageFunction, argument);
        },

        async openRoute(routeName, routeParameters) {
            await page.waitForFunction(() => window.previewControl.navigationRef.isReady());
            await page.evaluate(
                (route) => window.previewControl.navigationRef.navigate(...route),
                [routeName, routeParameters]
            );
        },

        async scanBarcode(text) {
            await page.locator('.scanner-view').waitFor();
            await callMethod('scanBarcode', text);
        },

        async drawSignature() {
            const canvas = page.locator('.signature-canvas');
            await canvas.hover();
            const { x, y, width, height } = await canvas.boundingBox();
            const movePen = (progress) =>
                page.mouse.move(
                    x + width * (0.15 + 0.65 * progress + 0.06 * Math.cos(progress * 22)),
                    y + height * (0.5 - 0.22 * (1.1 - progress) * Math.sin(progress * 22))
                );
            await movePen(0);
            await page.mouse.down();
            for (let index = 1; index <= SIGNATURE_POINT_COUNT; index += 1) {
                await movePen(index / SIGNATURE_POINT_COUNT);
            }
            await page.mouse.up();
        },
    };
}
