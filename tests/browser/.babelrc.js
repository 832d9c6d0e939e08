// Playwright sends a page function to the browser as source text. The React Native preset would
// rewrite its `async` into calls to Babel helpers, which do not exist in the page.
module.exports = {
    presets: [['module:@react-native/babel-preset', false]],
    plugins: ['@babel/plugin-transform-modules-commonjs'],
};
