// Constants shared by the preview page and the Node tools that drive it.

export const DEVICE_SETTINGS_KEY = 'preview.deviceSettings';

export const DEFAULT_DEVICE_SETTINGS = Object.freeze({
    isOffline: false,
    clockOffsetMs: 0,
    isStorageFull: false,
    hasCamera: true,
    // 'granted', 'requestable', 'blocked' or 'unavailable'
    cameraPermission: 'requestable',
    notificationsPermission: 'requestable',
    // 'prompt', 'succeed', 'fail' or 'notEnrolled'
    biometrics: 'prompt',
    isMediaFailing: false,
    mediaDelayMs: 0,
    // Read at start: HttpMediaStore and PollingPushChannel instead of the fakes.
    usesReleaseAdapters: false,
});

/** Window sizes and safe-area insets, in density-independent pixels. */
export const DEVICE_PROFILES = Object.freeze({
    phone: { width: 390, height: 844, insets: { top: 44, bottom: 24 } },
    'small-phone': { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
    'phone-landscape': { width: 844, height: 390, insets: { left: 44, right: 44, bottom: 20 } },
    'tablet-portrait': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
    'tablet-landscape': { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
});
