import { launchBrowser } from '../../dev/preview/automation/launchBrowser.js';
import { findLayoutProblems } from '../../dev/screenshots/findLayoutProblems.js';

const SMALL_BUTTON = '<div role="button" style="width: 100px; height: 40px">Save</div>';

let browser;
let page;

beforeAll(async () => {
    browser = await launchBrowser();
    page = await browser.newPage();
});

afterAll(() => browser.close());

async function inspectHtml(html) {
    await page.setContent(html);
    return findLayoutProblems(page);
}

test('reports a control under 48 dp', async () => {
    expect(await inspectHtml(SMALL_BUTTON)).toEqual(['undersized control: "Save" is 100 x 40 dp']);
});

test('ignores a screen that another screen covers', async () => {
    const cover = '<div style="position: fixed; inset: 0; background: white"></div>';

    expect(await inspectHtml(SMALL_BUTTON + cover)).toEqual([]);
});

test('reports text that its container cuts off', async () => {
    const html = '<div style="width: 30px; overflow: hidden">Completed</div>';

    expect(await inspectHtml(html)).toEqual(['clipped text: "Completed" in "Completed"']);
});

test('accepts text that ends in an ellipsis', async () => {
    const html =
        '<div style="width: 30px; overflow: hidden; text-overflow: ellipsis">Completed</div>';

    expect(await inspectHtml(html)).toEqual([]);
});

test('reports a word that is split across lines', async () => {
    const html = '<div style="width: 50px; overflow-wrap: anywhere">Completed</div>';

    expect(await inspectHtml(html)).toEqual(['split word: "Completed" in "Completed"']);
});

test('reports overlapping text, also in a view that ignores touches', async () => {
    const html = '<div style="position: absolute; pointer-events: none">Urgent</div><div>Due</div>';

    expect(await inspectHtml(html)).toEqual([
        'overlapping text: "Urgent" in "Urgent"',
        'overlapping text: "Due" in "Due"',
    ]);
});
