// Rebuilds a Sentry event from allow-lists, so that a field that the SDK adds later is not sent.
import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { mapValues, pick } from 'es-toolkit';

const EVENT_FIELDS = [
    'event_id',
    'timestamp',
    'level',
    'platform',
    'release',
    'dist',
    'environment',
    'sdk',
    'debug_meta',
];
const FIELDS_BY_CONTEXT_NAME = {
    app: ['app_identifier', 'app_version', 'app_build', 'in_foreground'],
    device: ['manufacturer', 'family', 'model', 'arch', 'simulator', 'free_memory', 'free_storage'],
    os: ['name', 'version'],
    react_native_context: ['js_engine', 'hermes_version', 'hermes_debug_info'],
};
const FRAME_FIELDS = ['filename', 'abs_path', 'function', 'lineno', 'colno', 'in_app', 'platform'];
const MECHANISM_FIELDS = ['type', 'handled'];

const SCRIPT_FILE_PATTERN = /\.(js|bundle|jsbundle)$/;
const REMOVED_MESSAGE = 'Message removed';

/** The stack parser also turns lines of a multi-line error message into frames. */
function isScriptFrame(frame) {
    return SCRIPT_FILE_PATTERN.test(frame.filename) && Number.isInteger(frame.colno);
}

/** A message can quote the value that caused the error, so the ErrorCode replaces it. */
function filterException({ type, mechanism, stacktrace }, errorCode) {
    const frames = stacktrace?.frames?.filter(isScriptFrame) ?? [];
    return {
        type,
        value: errorCode ?? REMOVED_MESSAGE,
        mechanism: mechanism && pick(mechanism, MECHANISM_FIELDS),
        ...(frames.length > 0 && {
            stacktrace: { frames: frames.map((frame) => pick(frame, FRAME_FIELDS)) },
        }),
    };
}

/** Sentry's `beforeSend`. Keeps error types, codes, stack traces and the device's description. */
export function filterCrashEvent(event, hint) {
    const errorCode = Object.values(ErrorCode).find(
        (code) => code === hint.originalException?.code
    );
    const exceptions = event.exception?.values ?? [];
    return {
        ...pick(event, EVENT_FIELDS),
        contexts: mapValues(FIELDS_BY_CONTEXT_NAME, (fields, name) =>
            pick(event.contexts?.[name] ?? {}, fields)
        ),
        exception: { values: exceptions.map((exception) => filterException(exception, errorCode)) },
    };
}
