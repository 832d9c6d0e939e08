const JPEG_START_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);
const JPEG_END_BYTES = Buffer.from([0xff, 0xd9]);

/** A PNG of one pixel. */
export const SAMPLE_PNG_BASE64 =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';

/** Returns bytes with JPEG markers around `content`, which distinguishes test photos. */
export function buildJpegBytes(content = 'bearing') {
    return Buffer.concat([JPEG_START_BYTES, Buffer.from(content), JPEG_END_BYTES]);
}

export function isJpeg(bytes) {
    return bytes.subarray(0, JPEG_START_BYTES.length).equals(JPEG_START_BYTES);
}
