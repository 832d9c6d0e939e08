// The interfaces between the app and its platform. Each entry point builds one Adapters object.
// Adapters reject with an AppError wherever an ErrorCode describes the failure.

/**
 * @typedef {object} Adapters
 * @property {{ version: string }} appInfo
 * @property {{ openDatabase: (name: string) => KeyValueDatabase }} storage
 * @property {Clock} clock
 * @property {Connectivity} connectivity
 * @property {AppLifecycle} appLifecycle
 * @property {Files} files
 * @property {Permissions} permissions
 * @property {Biometrics} biometrics
 * @property {{ setEnabled: (isEnabled: boolean) => void }} privacyScreen Hides the app's content
 *     from the app switcher where a view drawn by JavaScript would come too late.
 * @property {Images} images
 * @property {{ vibrate: () => void }} haptics
 * @property {LocalNotifications} localNotifications
 * @property {{ registerHandler: (handler: () => Promise<void>) => Promise<void> }} backgroundFetch
 * @property {{ reportError: (error: Error) => void }} crashReporter
 * @property {import('./firebase/FirebaseBackend').FirebaseBackend} backend
 * @property {MediaStore} mediaStore
 * @property {PushChannel} pushChannel
 * @property {NativeViews} views
 */

/**
 * @typedef {object} KeyValueDatabase
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<Object<string, string|null>>} getMany
 * @property {(valuesByKey: Object<string, string>) => Promise<void>} setMany One transaction.
 * @property {(keys: string[]) => Promise<void>} removeMany
 */

/**
 * @typedef {object} Clock
 * @property {() => number} getTime Milliseconds since the Unix epoch.
 * @property {(callback: Function, delayMs: number) => Function} scheduleCallback Returns a
 *     function that cancels the callback.
 */

/**
 * @typedef {object} Connectivity
 * @property {() => Promise<boolean>} checkIsConnected
 * @property {(listener: (isConnected: boolean) => void) => Function} subscribe Like every
 *     subscription here, returns a function that unsubscribes.
 */

/**
 * @typedef {object} AppLifecycle
 * @property {() => 'active'|'inactive'|'background'} getState
 * @property {(listener: (state: string) => void) => Function} subscribe
 */

/**
 * Every `path` is relative to the app's documents directory, which moves when the app is updated.
 *
 * @typedef {object} Files
 * @property {(path: string) => string} getUri The file's current URI. It ends with `path`.
 * @property {(path: string) => Promise<string|null>} resolveImageUri A URI that Image can display,
 *     or null when the file does not exist.
 * @property {(sourceUri: string, path: string) => Promise<void>} moveFile Creates directories.
 * @property {(sourceUri: string, path: string) => Promise<void>} copyFile Creates directories.
 *     Rejects with MEDIA_FILE_MISSING when the source does not exist.
 * @property {(path: string, base64: string) => Promise<void>} writeBase64 Creates directories.
 * @property {(path: string) => Promise<void>} removeFile Succeeds when the file does not exist.
 * @property {(directory: string) => Promise<{ path: string, sizeBytes: number }[]>} listFiles
 *     Returns an empty array when the directory does not exist.
 */

/**
 * `name` is 'camera' or 'notifications'. A status is 'granted', 'requestable', 'blocked' or
 * 'unavailable'.
 *
 * @typedef {object} Permissions
 * @property {(name: string) => Promise<string>} checkPermission
 * @property {(name: string) => Promise<string>} requestPermission
 * @property {() => Promise<void>} openSettings
 */

/**
 * @typedef {object} Biometrics
 * @property {() => Promise<boolean>} checkIsEnrolled
 * @property {(promptMessage: string) => Promise<boolean>} authenticateUser Falls back to the
 *     device passcode. Resolves to false when the prompt fails or is cancelled.
 */

/**
 * @typedef {object} Images
 * @property {(maxCount: number) => Promise<string[]>} pickImages URIs; empty when cancelled.
 * @property {(uri: string, options: { maxEdgePx: number, quality: number }) =>
 *     Promise<{ uri: string, sizeBytes: number }>} resizeImage Writes a temporary JPEG without
 *     metadata. `quality` is from 0 to 1. Rejects with IMAGE_UNREADABLE.
 */

/**
 * @typedef {object} LocalNotifications
 * @property {(notification: { id: string, title: string, body: string,
 *     data: Object<string, string> }) => Promise<void>} displayNotification
 * @property {(listener: (data: object) => void) => Function} subscribeToPresses Also reports the
 *     press that launched the app.
 * @property {() => Promise<void>} cancelNotifications
 */

/**
 * @typedef {object} MediaStore
 * @property {(localUri: string, kind: string) => Promise<string>} put Returns the remote key.
 *     `kind` is the EntryType. The file's base name is the entry id, so a retry stores one copy.
 * @property {(remoteKey: string) => Promise<void>} remove Succeeds when the file does not exist.
 * @property {(remoteKey: string, path: string) => Promise<void>} downloadFile `path` is a path of
 *     the Files adapter.
 */

/**
 * @typedef {object} PushChannel
 * @property {() => Promise<string|null>} register The device token for the signed-in user, or null
 *     without the notification permission.
 * @property {(handler: (message: object) => void) => Function} onMessage
 * @property {() => Promise<void>} unregister
 * @property {() => Promise<void>} fetchMessages Called by each sync. It is a no-op for a channel
 *     whose vendor delivers the messages.
 */

/**
 * Components. Each fills its parent unless stated otherwise.
 *
 * @typedef {object} NativeViews
 * @property {Function} BarcodeScannerView Props: isActive, isTorchOn, onScan(text), and
 *     onUnavailable(), called when the device has no working camera.
 * @property {Function} CameraView Props: isActive, isTorchOn, onUnavailable(), and a ref with
 *     capturePhoto(), which resolves to the URI of a temporary file.
 * @property {Function} SignatureCanvas Props: penColor, penWidth, backgroundColor, strokes (each a
 *     `{ points: [{ x, y }] }` in dp; drawn on mount, and an empty array clears the canvas),
 *     onStrokesChange(strokes), onStrokeStart(), onStrokeEnd(), and a ref with readSignature(),
 *     which resolves to the base64 of an opaque PNG, or null when nothing is drawn.
 * @property {Function} DatePicker Shown while mounted: a dialog on Android, an inline calendar
 *     elsewhere. Props: value, minimumDate, maximumDate (local Date objects), colorScheme,
 *     accentColor, onSelect(date), onDismiss().
 */
