import { compact } from 'es-toolkit';
import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import './views.css';

const PIXEL_RATIO = 2;

const getPoint = ({ nativeEvent }) => ({ x: nativeEvent.offsetX, y: nativeEvent.offsetY });

function drawStrokes(canvas, strokes, { penColor, penWidth, backgroundColor }) {
    canvas.width = canvas.clientWidth * PIXEL_RATIO;
    canvas.height = canvas.clientHeight * PIXEL_RATIO;
    const context = Object.assign(canvas.getContext('2d'), {
        fillStyle: backgroundColor,
        strokeStyle: penColor,
        lineWidth: penWidth,
        lineCap: 'round',
        lineJoin: 'round',
    });
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    for (const { points } of strokes) {
        context.moveTo(points[0].x, points[0].y);
        points.forEach(({ x, y }) => context.lineTo(x, y));
    }
    context.stroke();
}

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
    const canvasRef = useRef(null);
    const activeStrokeRef = useRef(null);

    const redrawCanvas = useCallback(() => {
        if (canvasRef.current) {
            const allStrokes = compact([...strokes, activeStrokeRef.current]);
            drawStrokes(canvasRef.current, allStrokes, { penColor, penWidth, backgroundColor });
        }
    }, [strokes, penColor, penWidth, backgroundColor]);

    // observe() also reports the current size, so each change of `strokes` redraws.
    useEffect(() => {
        const observer = new ResizeObserver(redrawCanvas);
        observer.observe(canvasRef.current);
        return () => observer.disconnect();
    }, [redrawCanvas]);

    useImperativeHandle(ref, () => ({
        async readSignature() {
            const isEmpty = strokes.length === 0;
            return isEmpty ? null : canvasRef.current.toDataURL('image/png').split(',')[1];
        },
    }));

    const startStroke = (event) => {
        event.target.setPointerCapture(event.pointerId);
        activeStrokeRef.current = { points: [getPoint(event)] };
        redrawCanvas();
        onStrokeStart();
    };

    const extendStroke = (event) => {
        if (event.isPrimary && activeStrokeRef.current !== null) {
            activeStrokeRef.current.points.push(getPoint(event));
            redrawCanvas();
        }
    };

    const endStroke = () => {
        onStrokesChange([...strokes, activeStrokeRef.current]);
        activeStrokeRef.current = null;
        onStrokeEnd();
    };

    return (
        <canvas
            ref={canvasRef}
            className="signature-canvas"
            onPointerDown={(event) => event.isPrimary && startStroke(event)}
            onPointerMove={extendStroke}
            onLostPointerCapture={(event) => event.isPrimary && endStroke()}
        />
    );
};

export default SignatureCanvas;
