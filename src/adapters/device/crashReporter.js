import * as Sentry from '@sentry/react-native';
import { filterCrashEvent } from './filterCrashEvent';

/** Initializes Sentry, which then reports native crashes, unhandled errors and rejections. */
export function startCrashReporter(dsn) {
    Sentry.init({
        dsn,
        sendDefaultPii: false,
        attachScreenshot: false,
        attachViewHierarchy: false,
        // Breadcrumbs hold console output, URLs and the labels of pressed views. Native crashes
        // bypass `beforeSend`, so none is recorded at all; the native SDKs read this option too.
        maxBreadcrumbs: 0,
        beforeSend: filterCrashEvent,
    });
    return {
        reportError(error) {
            Sentry.captureException(error);
        },
    };
}
