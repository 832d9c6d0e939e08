const { DateTimeFormat, NumberFormat } = Intl;

/**
 * Makes `locale` the default of Intl, and returns the result of `loadModule` from an empty module
 * registry, so that no formatter of another locale is cached.
 */
export function loadWithLocale(locale, loadModule) {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
        (requestedLocale, options) => new DateTimeFormat(requestedLocale ?? locale, options)
    );
    jest.spyOn(Intl, 'NumberFormat').mockImplementation(
        (requestedLocale, options) => new NumberFormat(requestedLocale ?? locale, options)
    );
    jest.resetModules();
    return loadModule();
}
