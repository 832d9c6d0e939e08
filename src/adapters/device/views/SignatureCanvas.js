import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { useImperativeHandle, useRef } from 'react';
import SignaturePad from 'react-native-signature-canvas';

const REPLY_TIMEOUT_MS = 5000;

/** Removes the library's frame and buttons; the screen has its own. */
const PAGE_STYLE = `
    .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
        border: none;
        border-radius: 0;
        box-shadow: none;
        background-color: transparent;
    }
    .m-signature-pad--footer { display: none; }
`;

const SignatureCanvas = ({ ref, penColor, backgroundColor, onStrokeStart, onStrokeEnd }) => {
    const padRef = useRef(null);
    const replyHandlerRef = useRef(null);
    const handleReply = (reply) => replyHandlerRef.current?.(reply);

    /** Runs `command` on the pad, which is a WebView, and resolves to the message it posts back. */
    const sendCommand = (command) =>
        new Promise((resolve, reject) => {
            const timeoutId = setTimeout(() => {
                const message = `Signature pad did not reply within ${REPLY_TIMEOUT_MS} ms`;
                reject(new AppError(ErrorCode.IMAGE_UNREADABLE, message));
            }, REPLY_TIMEOUT_MS);
            replyHandlerRef.current = (reply) => {
                clearTimeout(timeoutId);
                resolve(reply);
            };
            command(padRef.current);
        });

    useImperativeHandle(ref, () => ({
        clearSignature: () => padRef.current.clearSignature(),

        async readSignature() {
            // The pad loses its background color when it is first laid out, which would make the
            // PNG transparent. Redrawing the strokes paints the background again.
            const strokes = JSON.parse(await sendCommand((pad) => pad.getData()));
            await sendCommand((pad) => pad.fromData(strokes));
            const dataUrl = await sendCommand((pad) => pad.readSignature());
            return dataUrl ? dataUrl.split(',')[1] : null;
        },
    }));

    return (
        <SignaturePad
            ref={padRef}
            imageType="image/png"
            penColor={penColor}
            backgroundColor={backgroundColor}
            minWidth={1}
            maxWidth={3}
            webStyle={PAGE_STYLE}
            webviewContainerStyle={{ backgroundColor }}
            // On Android, this keeps an enclosing ScrollView from intercepting vertical strokes.
            nestedScrollEnabled
            onBegin={onStrokeStart}
            onEnd={onStrokeEnd}
            onGetData={handleReply}
            onOK={handleReply}
            onEmpty={handleReply}
        />
    );
};

export default SignatureCanvas;
