module.exports = {
    tabWidth: 4,
    singleQuote: true,
    trailingComma: 'es5',
    printWidth: 100,
};
