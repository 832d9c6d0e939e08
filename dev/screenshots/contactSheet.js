import { chunk, escape } from 'es-toolkit';

/** An image viewer shows a sheet of this size without reducing its text below legibility. */
const MAX_SHEET_SIZE_PX = 2048;
const MAX_IMAGE_SIZE_PX = 940;
const CAPTION_HEIGHT_PX = 26;
const GAP_PX = 16;

const STYLE = `
    body { display: flex; flex-wrap: wrap; gap: ${GAP_PX}px; margin: ${GAP_PX}px; background: #d5d9e0; }
    figure { margin: 0; font: 13px/${CAPTION_HEIGHT_PX}px sans-serif; }
    figcaption { overflow: hidden; white-space: nowrap; }
    img { display: block; width: 100%; border-radius: 14px; }`;

function renderFigure({ label, png }, width) {
    return `<figure style="width: ${width}px">
        <figcaption>${escape(label)}</figcaption>
        <img src="data:image/png;base64,${png.toString('base64')}">
    </figure>`;
}

function getGridLayout({ width, height }) {
    const scale = Math.min(1, MAX_IMAGE_SIZE_PX / Math.max(width, height));
    const countCells = (cellSize) => Math.floor((MAX_SHEET_SIZE_PX - GAP_PX) / (cellSize + GAP_PX));
    return {
        imageWidth: Math.floor(width * scale),
        columnCount: countCells(width * scale),
        rowCount: countCells(height * scale + CAPTION_HEIGHT_PX),
    };
}

/** Writes `<pathPrefix>.<number>.png` for the screenshots of one device, and returns the paths. */
export async function writeContactSheets(browser, { screenshots, deviceProfile, pathPrefix }) {
    const { imageWidth, columnCount, rowCount } = getGridLayout(deviceProfile);
    const figures = screenshots.map((screenshot) => renderFigure(screenshot, imageWidth));
    const page = await browser.newPage();
    const sheetPaths = [];
    for (const sheetFigures of chunk(figures, columnCount * rowCount)) {
        const path = `${pathPrefix}.${sheetPaths.length + 1}.png`;
        const width = GAP_PX + Math.min(columnCount, sheetFigures.length) * (imageWidth + GAP_PX);
        await page.setViewportSize({ width, height: 1 });
        await page.setContent(`<!doctype html><style>${STYLE}</style>${sheetFigures.join('')}`);
        await page.screenshot({ path, fullPage: true });
        sheetPaths.push(path);
    }
    await page.close();
    return sheetPaths;
}
