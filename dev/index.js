// The entry point of debug builds: the real device adapters against the Firebase emulators.
import 'react-native-get-random-values';
import { LogBox } from 'react-native';
import Config from 'react-native-config';
import { createPhoneAdapters } from '../src/adapters/device/createPhoneAdapters';
import { launchApp } from '../src/launchApp';
import { EMULATOR_PORTS, FIREBASE_OPTIONS, LOOPBACK_HOST } from './devConfig';
import { FakeMediaStore } from './FakeMediaStore';
import { FakePushChannel } from './FakePushChannel';
import { addDevMenuItems } from './phone/addDevMenuItems';

// react-native-sortables passes dependency arrays for the web, and Reanimated ignores them here.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const adapters = createPhoneAdapters({
    backendOptions: {
        firebaseOptions: FIREBASE_OPTIONS,
        emulator: { host: Config.DEV_BACKEND_HOST || LOOPBACK_HOST, ports: EMULATOR_PORTS },
    },
    crashReporter: { reportError: (error) => console.error(error) },
});

if (Config.DEV_USE_RELEASE_ADAPTERS !== 'true') {
    adapters.mediaStore = new FakeMediaStore({ files: adapters.files });
    adapters.pushChannel = new FakePushChannel({ permissions: adapters.permissions });
    addDevMenuItems(adapters);
}

launchApp(adapters);
