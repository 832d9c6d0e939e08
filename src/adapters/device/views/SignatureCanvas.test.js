import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import SignatureCanvas from './SignatureCanvas';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const STROKES = [{ points: [{ x: 10, y: 20, time: 1 }] }];
const STROKES_JSON = JSON.stringify(STROKES);
const PNG_REPLY = { readSignature: 'data:image/png;base64,AAAA' };

const getWebView = () => screen.UNSAFE_getByType(WebView);
const postMessage = (data) => getWebView().props.onMessage({ nativeEvent: { data } });
const finishPageLoad = () => act(() => getWebView().props.onLoadEnd());

/** Renders the canvas over a page that answers each of its functions with the given message. */
function renderCanvas(strokes, replyByFunctionName = {}) {
    const scripts = [];
    function injectJavaScript(script) {
        scripts.push(script);
        const [functionName] = script.split('(');
        if (functionName in replyByFunctionName) {
            postMessage(replyByFunctionName[functionName]);
        }
    }
    WebView.mockImplementation(({ ref }) => {
        ref.current = { injectJavaScript };
        return null;
    });
    const props = {
        ref: createRef(),
        penWidth: 4,
        onStrokesChange: jest.fn(),
        onStrokeEnd: jest.fn(),
    };
    render(<SignatureCanvas {...props} strokes={strokes} />);
    return { canvas: props.ref.current, props, scripts };
}

function loadCanvas(...args) {
    const renderResult = renderCanvas(...args);
    finishPageLoad();
    return renderResult;
}

test('replaces a WebView whose process Android has terminated', () => {
    loadCanvas(STROKES);
    const terminatedWebView = getWebView();

    act(() => terminatedWebView.props.onRenderProcessGone());

    expect(getWebView()).not.toBe(terminatedWebView);
});

describe('strokes', () => {
    test('are drawn when the page loads', () => {
        const { scripts } = loadCanvas(STROKES);

        expect(scripts).toEqual([expect.stringContaining(`fromData(${STROKES_JSON}`)]);
    });

    test('are reported when a stroke ends', () => {
        const { props } = loadCanvas([], { getData: STROKES_JSON });

        postMessage('END');

        expect(props.onStrokesChange).toHaveBeenCalledWith(STROKES);
    });

    test('are reported when the touch is cancelled', () => {
        const { props } = loadCanvas([], { getData: STROKES_JSON });

        getWebView().props.onTouchCancel();

        expect(props.onStrokesChange).toHaveBeenCalledWith(STROKES);
    });

    test('of two points are reported as dots', () => {
        const points = [...STROKES[0].points, { x: 16, y: 20, time: 2 }];
        const { props } = loadCanvas([], { getData: JSON.stringify([{ points }]) });

        postMessage('END');

        expect(props.onStrokesChange).toHaveBeenCalledWith([{ points: [points[0]] }]);
    });

    test('are not reported when they are only redrawn', () => {
        const { props } = loadCanvas(STROKES, { fromData: STROKES_JSON });

        expect(props.onStrokesChange).not.toHaveBeenCalled();
    });

    test('are cleared by an empty array', () => {
        const { props, scripts } = loadCanvas(STROKES);

        screen.rerender(<SignatureCanvas {...props} strokes={[]} />);

        expect(scripts.at(-1)).toMatch(/^clearSignature/);
    });
});

describe('readSignature', () => {
    function readUntilTimeout(canvas) {
        jest.useFakeTimers();
        const signature = canvas.readSignature();
        act(() => jest.runOnlyPendingTimers());
        jest.useRealTimers();
        return signature;
    }

    test('resolves to the base64 without the data URL prefix', async () => {
        expect(await loadCanvas(STROKES, PNG_REPLY).canvas.readSignature()).toBe('AAAA');
    });

    test('repaints the background before it exports the PNG', async () => {
        const { canvas, scripts } = loadCanvas(STROKES, PNG_REPLY);
        const loadScriptCount = scripts.length;

        await canvas.readSignature();

        expect(scripts.slice(loadScriptCount)).toEqual([
            expect.stringMatching(/^fromData/),
            expect.stringMatching(/^readSignature/),
        ]);
    });

    test('resolves to null when nothing is drawn', async () => {
        const { canvas } = loadCanvas([], { readSignature: 'EMPTY' });

        expect(await canvas.readSignature()).toBeNull();
    });

    test('waits for a page that is still loading', async () => {
        const { canvas, scripts } = renderCanvas(STROKES, PNG_REPLY);
        const signature = canvas.readSignature();
        expect(scripts).toEqual([]);

        finishPageLoad();

        expect(await signature).toBe('AAAA');
    });

    test('rejects when the page does not reply', async () => {
        const { canvas } = loadCanvas(STROKES);

        await expect(readUntilTimeout(canvas)).rejects.toThrow('did not reply within 5000 ms');
    });

    test('replaces a WebView that does not reply', async () => {
        const { canvas } = loadCanvas(STROKES);
        const unresponsiveWebView = getWebView();

        await Promise.allSettled([readUntilTimeout(canvas)]);

        expect(getWebView()).not.toBe(unresponsiveWebView);
    });
});
