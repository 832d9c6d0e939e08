import { isEqual } from 'es-toolkit';
import { useEffect, useImperativeHandle, useRef } from 'react';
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

/** The pad draws a new stroke of two points as a dot, but omits that stroke when it redraws. */
function normalizeDotStroke(stroke) {
    return stroke.points.length === 2 ? { ...stroke, points: [stroke.points[0]] } : stroke;
}

/** The pad is a WebView. It runs commands in order, and replies to each with a message. */
const SignatureCanvas = ({
    ref,
    penColor,
    penWidth,
    backgroundColor,
    strokes,
    onStrokesChange,
    onStrokeStart,
    onStrokeEnd,
}) => {
    const padRef = useRef(null);
    const isPageLoadedRef = useRef(false);
    /** Null unless readSignature() is waiting for the PNG. */
    const exportHandlerRef = useRef(null);
    const handleExport = (dataUrl) => exportHandlerRef.current?.(dataUrl);
    const requestStrokes = () => padRef.current.getData();

    useEffect(() => {
        if (strokes.length === 0 && isPageLoadedRef.current) {
            padRef.current.clearSignature();
        }
    }, [strokes.length]);

    function reloadPage() {
        isPageLoadedRef.current = false;
        padRef.current?.reinitialize();
    }

    // An empty pad loses its background color when it is laid out, which would make the PNG
    // transparent. Redrawing the strokes paints the background again.
    function requestExport() {
        padRef.current.fromData(strokes);
        padRef.current.readSignature();
    }

    // The page also loads again, empty, after the system has terminated its process.
    function handlePageLoad() {
        isPageLoadedRef.current = true;
        if (exportHandlerRef.current) {
            requestExport();
        } else if (strokes.length > 0) {
            padRef.current.fromData(strokes);
        }
    }

    function handleStrokeEnd() {
        requestStrokes();
        onStrokeEnd();
    }

    // fromData() also replies with the strokes, which are then unchanged.
    function handleStrokesReply(json) {
        const padStrokes = JSON.parse(json).map(normalizeDotStroke);
        if (!isEqual(padStrokes, strokes)) {
            onStrokesChange(padStrokes);
        }
    }

    const readSignature = () =>
        new Promise((resolve, reject) => {
            const timeoutId = setTimeout(() => {
                exportHandlerRef.current = null;
                reloadPage();
                reject(new Error(`Signature pad did not reply within ${REPLY_TIMEOUT_MS} ms`));
            }, REPLY_TIMEOUT_MS);
            exportHandlerRef.current = (dataUrl) => {
                exportHandlerRef.current = null;
                clearTimeout(timeoutId);
                resolve(dataUrl ? dataUrl.split(',')[1] : null);
            };
            if (isPageLoadedRef.current) {
                requestExport();
            }
        });
    useImperativeHandle(ref, () => ({ readSignature }));

    return (
        <SignaturePad
            ref={padRef}
            imageType="image/png"
            penColor={penColor}
            backgroundColor={backgroundColor}
            // The radii of the fastest and the slowest line.
            minWidth={penWidth * 0.25}
            maxWidth={penWidth * 0.75}
            webStyle={PAGE_STYLE}
            webviewContainerStyle={{ backgroundColor }}
            // On Android, this keeps an enclosing ScrollView from intercepting vertical strokes.
            nestedScrollEnabled
            loadingOverlayProps={{ activityIndicatorProps: { color: penColor } }}
            webviewProps={{
                // The pad has its own activity indicator.
                startInLoadingState: false,
                // The pad recovers from a terminated process only on iOS.
                onRenderProcessGone: reloadPage,
                // The page reports no end for a stroke that a system gesture interrupts.
                onTouchCancel: handleStrokeEnd,
            }}
            onLoadEnd={handlePageLoad}
            onBegin={onStrokeStart}
            onEnd={handleStrokeEnd}
            onClear={requestStrokes}
            onGetData={handleStrokesReply}
            onOK={handleExport}
            onEmpty={handleExport}
        />
    );
};

export default SignatureCanvas;
