import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import SignatureCanvas from './SignatureCanvas';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

/** Renders the canvas over a page that answers each of its functions with the given message. */
function renderCanvas(replyByFunctionName) {
    const calledFunctionNames = [];
    WebView.mockImplementation(({ ref, onMessage }) => {
        ref.current = {
            injectJavaScript(script) {
                const [functionName] = script.split('(');
                calledFunctionNames.push(functionName);
                if (functionName in replyByFunctionName) {
                    onMessage({ nativeEvent: { data: replyByFunctionName[functionName] } });
                }
            },
        };
        return null;
    });
    const canvasRef = createRef();
    render(<SignatureCanvas ref={canvasRef} penColor="black" backgroundColor="white" />);
    return { canvas: canvasRef.current, calledFunctionNames };
}

const SIGNED_PAGE = {
    getData: '[{}]',
    fromData: '[{}]',
    readSignature: 'data:image/png;base64,AAAA',
};

test('resolves to the base64 without the data URL prefix', async () => {
    expect(await renderCanvas(SIGNED_PAGE).canvas.readSignature()).toBe('AAAA');
});

test('repaints the background before it exports the PNG', async () => {
    const { canvas, calledFunctionNames } = renderCanvas(SIGNED_PAGE);

    await canvas.readSignature();

    expect(calledFunctionNames).toEqual(['getData', 'fromData', 'readSignature']);
});

test('resolves to null when nothing is drawn', async () => {
    const { canvas } = renderCanvas({ getData: '[]', fromData: '[]', readSignature: 'EMPTY' });

    expect(await canvas.readSignature()).toBeNull();
});

test('rejects when the page does not reply', async () => {
    jest.useFakeTimers();
    const signature = renderCanvas({}).canvas.readSignature();

    jest.runOnlyPendingTimers();
    jest.useRealTimers();

    await expect(signature).rejects.toMatchObject({ code: ErrorCode.IMAGE_UNREADABLE });
});
