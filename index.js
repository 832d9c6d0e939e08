// The entry point of release builds.
import 'react-native-get-random-values';
import { startCrashReporter } from './src/adapters/device/crashReporter';
import { createPhoneAdapters } from './src/adapters/device/createPhoneAdapters';
import { readReleaseConfig } from './src/adapters/device/releaseConfig';
import { launchApp } from './src/launchApp';

const { firebaseOptions, sentryDsn } = readReleaseConfig();
const crashReporter = startCrashReporter(sentryDsn);

launchApp(createPhoneAdapters({ backendOptions: { firebaseOptions }, crashReporter }));
