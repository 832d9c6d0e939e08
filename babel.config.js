const PRESET = 'module:@react-native/babel-preset';
// zod uses `export * as`.
const NAMESPACE_EXPORT_PLUGIN = '@babel/plugin-transform-export-namespace-from';
// It must be the last plugin.
const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

const LIBRARIES = /node_modules/;
const PRECOMPILED_LIBRARIES =
    /node_modules[\\/](@?firebase|@react-navigation|@sentry|@shopify|uuid)[\\/]/;
const LIBRARIES_WITHOUT_WORKLETS =
    /node_modules[\\/](?!react-native-(gesture-handler|reanimated|sortables|worklets))/;

const BUNDLE_CONFIG = {
    presets: [PRESET],
    plugins: [NAMESPACE_EXPORT_PLUGIN, WORKLETS_PLUGIN],
};

const isLazyImport = () => true;

/**
 * The app's code is compiled as for a bundle. A library requires each module at its first use, as
 * with Metro's inline requires, so Jest neither compiles nor runs the modules that no test uses.
 */
const JEST_CONFIG = {
    inputSourceMap: false,
    plugins: [NAMESPACE_EXPORT_PLUGIN],
    overrides: [
        { exclude: LIBRARIES, presets: [PRESET] },
        {
            include: PRECOMPILED_LIBRARIES,
            comments: false,
            compact: true,
            plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: isLazyImport }]],
        },
        {
            include: LIBRARIES,
            exclude: PRECOMPILED_LIBRARIES,
            presets: [
                [
                    PRESET,
                    {
                        lazyImportExportTransform: isLazyImport,
                        unstable_transformProfile: 'hermes-stable',
                    },
                ],
            ],
        },
        { exclude: LIBRARIES_WITHOUT_WORKLETS, plugins: [WORKLETS_PLUGIN] },
    ],
};

module.exports = (api) =>
    api.caller((caller) => caller?.name === 'babel-jest') ? JEST_CONFIG : BUNDLE_CONFIG;
