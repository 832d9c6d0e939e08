/** Includes the views that ignore touches in hit tests. A layer outranks other `!important` rules. */
const HIT_TEST_STYLE = '@layer { * { pointer-events: auto !important } }';

/** Playwright serializes this function to run it in the page, so it has no outer references. */
function inspectDocument() {
    const MIN_TARGET_SIZE_PX = 48;
    const TOLERANCE_PX = 1;
    /** A longer word may be wider than its column, and then has to break. */
    const MAX_UNBROKEN_WORD_LENGTH = 12;
    const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab']
        .map((role) => `[role=${role}]`)
        .join();

    const isOpaque = (element) => getComputedStyle(element).backgroundColor.startsWith('rgb(');

    /** Covered screens stay in the DOM, so an element counts only if nothing opaque is above it. */
    function isVisibleAt(element, x, y) {
        const elements = document.elementsFromPoint(x, y);
        const index = elements.findIndex((candidate) => element.contains(candidate));
        return index >= 0 && !elements.slice(0, index).some(isOpaque);
    }

    function getLineRects(textNode, start, end) {
        const range = document.createRange();
        range.setStart(textNode, start);
        range.setEnd(textNode, end);
        return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    function listVisibleWords() {
        const textNodes = [...document.querySelectorAll('body *')]
            .flatMap((element) => [...element.childNodes])
            .filter((node) => node instanceof Text);
        return textNodes.flatMap((textNode) =>
            [...textNode.data.matchAll(/[\p{L}\p{N}]+/gu)]
                .map(({ 0: text, index }) => ({
                    text,
                    element: textNode.parentElement,
                    rects: getLineRects(textNode, index, index + text.length),
                }))
                .filter(({ element, rects }) =>
                    rects.some(({ x, y, height }) => isVisibleAt(element, x + 1, y + height / 2))
                )
        );
    }

    function isUndersized(control) {
        const { x, y, width, height } = control.getBoundingClientRect();
        const size = Math.min(control.offsetWidth, control.offsetHeight);
        return size < MIN_TARGET_SIZE_PX && isVisibleAt(control, x + width / 2, y + height / 2);
    }

    /** Text that ends in an ellipsis or scrolls horizontally is cut off by design. */
    function isClipped({ element, rects }) {
        for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
            const { overflowX, textOverflow } = getComputedStyle(ancestor);
            if (textOverflow === 'ellipsis' || ['auto', 'scroll'].includes(overflowX)) {
                return false;
            }
            const hasVisibleEdge = overflowX === 'hidden' || isOpaque(ancestor);
            const { right } = ancestor.getBoundingClientRect();
            if (hasVisibleEdge && rects.some((rect) => rect.right > right + TOLERANCE_PX)) {
                return true;
            }
        }
        return false;
    }

    function isSplit({ text, rects }) {
        return text.length <= MAX_UNBROKEN_WORD_LENGTH && rects.at(-1).top > rects[0].top;
    }

    function isOverlapping(word, otherWord) {
        const [rect, otherRect] = [word.rects[0], otherWord.rects[0]];
        const left = Math.max(rect.left, otherRect.left);
        const top = Math.max(rect.top, otherRect.top);
        const width = Math.min(rect.right, otherRect.right) - left;
        const height = Math.min(rect.bottom, otherRect.bottom) - top;
        // A line's box is taller than its glyphs, so adjacent lines share a few pixels.
        return (
            word.element !== otherWord.element &&
            width > TOLERANCE_PX &&
            height > Math.min(rect.height, otherRect.height) / 3 &&
            [word, otherWord].every(({ element }) =>
                isVisibleAt(element, left + width / 2, top + height / 2)
            )
        );
    }

    const words = listVisibleWords();
    const describeWord = ({ text, element }) =>
        `"${text}" in "${element.textContent.slice(0, 60)}"`;
    const describeControl = ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `"${ariaLabel ?? textContent}" is ${offsetWidth} x ${offsetHeight} dp`;
    return [
        ...[...document.querySelectorAll(CONTROL_SELECTOR)]
            .filter(isUndersized)
            .map((control) => `undersized control: ${describeControl(control)}`),
        ...words.filter(isClipped).map((word) => `clipped text: ${describeWord(word)}`),
        ...words.filter(isSplit).map((word) => `split word: ${describeWord(word)}`),
        ...words
            .filter((word) => words.some((otherWord) => isOverlapping(word, otherWord)))
            .map((word) => `overlapping text: ${describeWord(word)}`),
    ];
}

/**
 * Measures the page's current screen. Resolves to a description of each undersized control, clipped
 * text, overlapping text and word that is split across lines.
 */
export async function findLayoutProblems(page) {
    const styleElement = await page.addStyleTag({ content: HIT_TEST_STYLE });
    const problems = await page.evaluate(inspectDocument);
    await styleElement.evaluate((element) => element.remove());
    return problems;
}
