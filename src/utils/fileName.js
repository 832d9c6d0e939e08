/** Returns the last segment of `path` without its extension. `path` may be a URI. */
export function getFileStem(path) {
    return path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
}
