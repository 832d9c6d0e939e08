export const APP_FRAME_NAME = 'app';

/** Returns the result of `createPreviewControl` inside the iframe. */
export function getAppControl() {
    const control = window.frames[APP_FRAME_NAME]?.previewControl;
    if (!control) {
        throw new Error('previewControl is undefined: the app has not finished starting');
    }
    return control;
}

export function restartApp() {
    window.frames[APP_FRAME_NAME].location.reload();
}
