import { escape, sumBy } from 'es-toolkit';

const MAX_SHEET_WIDTH_PX = 2048;
const GAP_PX = 16;

const STYLE = `
    body { display: flex; flex-wrap: wrap; gap: ${GAP_PX}px; margin: ${GAP_PX}px; background: #d5d9e0; }
    figure { margin: 0; font: 13px/2 sans-serif; }
    img { display: block; width: 100%; border-radius: 14px; }`;

function renderFigure({ label, png, width }) {
    return `<figure style="width: ${width}px">
        <figcaption>${escape(label)}</figcaption>
        <img src="data:image/png;base64,${png.toString('base64')}">
    </figure>`;
}

export async function writeContactSheet(browser, screenshots, outputPath) {
    const rowWidth = GAP_PX + sumBy(screenshots, ({ width }) => width + GAP_PX);
    const page = await browser.newPage({
        viewport: { width: Math.min(rowWidth, MAX_SHEET_WIDTH_PX), height: 100 },
    });
    await page.setContent(
        `<!doctype html><style>${STYLE}</style>${screenshots.map(renderFigure).join('')}`
    );
    await page.screenshot({ path: outputPath, fullPage: true });
    await page.close();
}
