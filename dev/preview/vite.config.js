// Runs the React Native app in a browser. Paths are relative to the project root, which is the
// working directory of every npm script.
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

const PREVIEW_DIRECTORY = path.resolve('dev/preview');

// Libraries ship their browser implementations as `.web.js`. The app has no such file.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];
const GLOBALS = { global: 'globalThis', __DEV__: 'true' };
const WORKLET_PATTERN = /worklet|react-native-(reanimated|gesture-handler)/;

// Vite reloads the page when it discovers a dependency late, so these are bundled at startup.
const DEPENDENCIES = [
    '@react-native-picker/picker',
    '@react-native-vector-icons/material-design-icons/static',
    '@react-navigation/bottom-tabs',
    '@react-navigation/native',
    '@react-navigation/native-stack',
    '@shopify/flash-list',
    'date-fns',
    'es-toolkit',
    'firebase/app',
    'firebase/auth',
    'firebase/firestore/lite',
    'firebase/functions',
    'idb',
    'react',
    'react-dom',
    'react/jsx-runtime',
    'react-dom/client',
    'react-native',
    'react-native-gesture-handler',
    'react-native-paper',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-sortables',
    'react-native-svg',
    'react-native-toast-message',
    'react-native-worklets',
    'reselect',
    'uuid',
    'zod',
    'zustand',
    'zustand/middleware',
    'zustand/react/shallow',
    'zustand/vanilla',
];

const jsxPlugin = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: { id: { include: /\.js$/, exclude: /node_modules/ }, code: /<\/|\/>/ },
        handler: (code, id) =>
            transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
    },
};

function createWorkletsPlugin(idFilter) {
    return {
        name: 'worklets',
        transform: {
            filter: { id: idFilter, code: WORKLET_PATTERN },
            async handler(source, filename) {
                const { code, map } = await transformAsync(source, {
                    filename,
                    babelrc: false,
                    configFile: false,
                    sourceMaps: true,
                    parserOpts: { plugins: ['jsx'] },
                    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
                });
                return { code, map };
            },
        },
    };
}

const sortablesPlugin = createWorkletsPlugin(/node_modules\/react-native-sortables\/.*\.js$/);
const projectWorkletsPlugin = createWorkletsPlugin({ include: /\.js$/, exclude: /node_modules/ });

export default defineConfig({
    root: PREVIEW_DIRECTORY,
    cacheDir: path.resolve('node_modules/.vite'),
    appType: 'mpa',
    define: GLOBALS,
    plugins: [jsxPlugin, projectWorkletsPlugin, sortablesPlugin],
    resolve: {
        alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
        extensions: EXTENSIONS,
    },
    optimizeDeps: {
        include: DEPENDENCIES,
        rolldownOptions: {
            moduleTypes: { '.js': 'jsx' },
            plugins: [sortablesPlugin],
            resolve: { extensions: EXTENSIONS },
            transform: { define: GLOBALS },
        },
    },
    build: {
        rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } },
    },
    server: { host: '127.0.0.1', fs: { allow: [path.resolve('.')] } },
});
