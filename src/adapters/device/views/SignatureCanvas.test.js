import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import SignatureCanvas from './SignatureCanvas';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

const STROKES = [{ points: [{ x: 10, y: 20, time: 1 }] }];
const STROKES_JSON = JSON.stringify(STROKES);
const PNG_REPLY = { readSignature: 'data:image/png;base64,AAAA' };

/** Loads the canvas over a page that answers each of its functions with the given message. */
function loadCanvas(strokes, replyByFunctionName = {}) {
    const getPageProps = () => WebView.mock.lastCall[0];
    const postMessage = (data) => getPageProps().onMessage({ nativeEvent: { data } });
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
    act(() => getPageProps().onLoadEnd());
    return { canvas: props.ref.current, props, scripts, postMessage };
}

describe('strokes', () => {
    test('are drawn when the page loads', () => {
        const { scripts } = loadCanvas(STROKES);

        expect(scripts).toEqual([expect.stringContaining(`fromData(${STROKES_JSON}`)]);
    });

    test('are reported when a stroke ends', () => {
        const { props, postMessage } = loadCanvas([], { getData: STROKES_JSON });

        postMessage('END');

        expect(props.onStrokesChange).toHaveBeenCalledWith(STROKES);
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

    test('rejects when the page does not reply', async () => {
        jest.useFakeTimers();
        const signature = loadCanvas(STROKES).canvas.readSignature();

        jest.runOnlyPendingTimers();
        jest.useRealTimers();

        await expect(signature).rejects.toMatchObject({ code: ErrorCode.IMAGE_UNREADABLE });
    });
});
