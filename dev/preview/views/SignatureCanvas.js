import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import './views.css';

const PIXEL_RATIO = 2;
const PEN_WIDTH_PX = 2.5;

const getPoint = ({ nativeEvent }) => [nativeEvent.offsetX, nativeEvent.offsetY];

function drawStrokes(canvas, strokes, { penColor, backgroundColor }) {
    canvas.width = canvas.clientWidth * PIXEL_RATIO;
    canvas.height = canvas.clientHeight * PIXEL_RATIO;
    const context = Object.assign(canvas.getContext('2d'), {
        fillStyle: backgroundColor,
        strokeStyle: penColor,
        lineWidth: PEN_WIDTH_PX,
        lineCap: 'round',
        lineJoin: 'round',
    });
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    for (const points of strokes) {
        context.moveTo(...points[0]);
        points.forEach((point) => context.lineTo(...point));
    }
    context.stroke();
}

const SignatureCanvas = ({ ref, penColor, backgroundColor, onStrokeStart, onStrokeEnd }) => {
    const canvasRef = useRef(null);
    const strokesRef = useRef([]);

    const redrawCanvas = useCallback(() => {
        if (canvasRef.current) {
            drawStrokes(canvasRef.current, strokesRef.current, { penColor, backgroundColor });
        }
    }, [penColor, backgroundColor]);

    useEffect(() => {
        const observer = new ResizeObserver(redrawCanvas);
        observer.observe(canvasRef.current);
        return () => observer.disconnect();
    }, [redrawCanvas]);

    useImperativeHandle(ref, () => ({
        clearSignature() {
            strokesRef.current = [];
            redrawCanvas();
        },
        async readSignature() {
            const isEmpty = strokesRef.current.length === 0;
            return isEmpty ? null : canvasRef.current.toDataURL('image/png').split(',')[1];
        },
    }));

    const startStroke = (event) => {
        event.target.setPointerCapture(event.pointerId);
        strokesRef.current.push([getPoint(event)]);
        redrawCanvas();
        onStrokeStart?.();
    };

    const extendStroke = (event) => {
        if (event.target.hasPointerCapture(event.pointerId)) {
            strokesRef.current.at(-1).push(getPoint(event));
            redrawCanvas();
        }
    };

    return (
        <canvas
            ref={canvasRef}
            className="signature-canvas"
            onPointerDown={startStroke}
            onPointerMove={extendStroke}
            onLostPointerCapture={() => onStrokeEnd?.()}
        />
    );
};

export default SignatureCanvas;
