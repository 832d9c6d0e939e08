/** Leaves room for the pen's width and the pad's border. */
const PAD_MARGIN = 8;

/** Scales `strokes` down until they fit the pad. Returns the same array if they already fit. */
export function fitStrokes(strokes, { width, height }) {
    let maxX = 0;
    let maxY = 0;
    for (const { x, y } of strokes.flatMap((stroke) => stroke.points)) {
        maxX = Math.max(maxX, x);
        maxY = Math.max(maxY, y);
    }
    if (maxX <= width && maxY <= height) {
        return strokes;
    }
    const scale = Math.min((width - PAD_MARGIN) / maxX, (height - PAD_MARGIN) / maxY);
    const scalePoint = (point) => ({ ...point, x: point.x * scale, y: point.y * scale });
    return strokes.map((stroke) => ({ ...stroke, points: stroke.points.map(scalePoint) }));
}
