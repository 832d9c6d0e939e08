import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default
);

// AppText inserts invisible word joiners, which a query by visible text would not match.
jest.mock('../../src/utils/lineBreaks', () => ({ preventValueBreaks: (text) => text }));

setUpTests();

// React captures a stack trace for each element. Jest raises the limit from Node's 10 frames to 100.
Error.stackTraceLimit = 10;

// React reads this clock for each fiber, and the preset's jest.fn(Date.now) records every call.
performance.now = Date.now;

// Reanimated needs a view tag to follow the scroll offset, and the mock of ScrollView has none.
ScrollView.prototype.getScrollableNode = () => 1;

// react-native-sortables passes dependency arrays, which Reanimated ignores on phones.
const SORTABLES_WARNING = '[Reanimated] Dependencies should only be used on the web';
const printWarning = console.warn;
console.warn = (...args) => {
    if (!String(args[0]).startsWith(SORTABLES_WARNING)) {
        printWarning(...args);
    }
};
