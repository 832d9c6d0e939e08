import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';

async function loadImage(uri) {
    const image = new Image();
    image.src = uri;
    try {
        await image.decode();
    } catch (cause) {
        throw new AppError(ErrorCode.IMAGE_UNREADABLE, 'uri is not a decodable image', { cause });
    }
    return image;
}

function pickImages(maxCount) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
    return new Promise((resolve) => {
        input.addEventListener('cancel', () => resolve([]));
        input.addEventListener('change', () =>
            resolve([...input.files].slice(0, maxCount).map((file) => URL.createObjectURL(file)))
        );
        input.click();
    });
}

async function resizeImage(uri, { maxEdgePx, quality }) {
    const image = await loadImage(uri);
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const scaleEdge = (lengthPx) => Math.max(1, Math.round(lengthPx * scale));
    const canvas = new OffscreenCanvas(scaleEdge(image.width), scaleEdge(image.height));
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

export const images = { pickImages, resizeImage };
