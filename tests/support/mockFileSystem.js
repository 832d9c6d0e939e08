import { basename, dirname } from 'node:path';
import { nativeModules } from './nativeModules';

/**
 * Backs the native file module with the Map `contentByPath`. Each call has the stricter platform's
 * behavior.
 */
export function mockFileSystem(contentByPath) {
    const directories = new Set();
    const copyContent = (source, destination, callback) => {
        if (contentByPath.has(destination) || !directories.has(dirname(destination))) {
            return callback('Destination exists or has no directory');
        }
        contentByPath.set(destination, contentByPath.get(source));
        return callback(null, true);
    };
    Object.assign(nativeModules.ReactNativeBlobUtil, {
        exists: (path, callback) => callback(contentByPath.has(path) || directories.has(path)),
        cp: copyContent,
        mv(source, destination, callback) {
            copyContent(source, destination, callback);
            contentByPath.delete(source);
        },
        unlink: (path, callback) => callback(contentByPath.delete(path) ? null : 'No such file'),
        async mkdir(path) {
            if (directories.has(path)) {
                throw Object.assign(new Error('Directory exists'), { code: 'EEXIST' });
            }
            directories.add(path);
        },
        lstat(directory, callback) {
            const stats = [...contentByPath]
                .filter(([path]) => dirname(path) === directory)
                .map(([path, { length }]) => ({
                    filename: basename(path),
                    size: `${length}`,
                    type: 'file',
                }));
            callback(null, stats);
        },
        readFile: async (path) => contentByPath.get(path),
        writeFile: jest.fn(async (path, _encoding, content) => contentByPath.set(path, content)),
    });
}
