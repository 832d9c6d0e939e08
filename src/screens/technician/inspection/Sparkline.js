import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useTheme } from '../../../theme';

const WIDTH = 44;
const HEIGHT = 24;
const MAX_POINT_COUNT = 10;
const DOT_RADIUS = 2.5;

/** Draws the last `readings`, evenly spaced, from their lowest to their highest value. */
const Sparkline = ({ readings }) => {
    const { colors } = useTheme();
    const values = readings.slice(-MAX_POINT_COUNT).map((reading) => reading.value);
    if (values.length < 2) {
        return null;
    }
    const maxValue = Math.max(...values);
    const valueRange = maxValue - Math.min(...values);
    const scaleRatio = (ratio, length) => DOT_RADIUS + ratio * (length - 2 * DOT_RADIUS);
    const points = values.map((value, index) => [
        scaleRatio(index / (values.length - 1), WIDTH),
        scaleRatio(valueRange === 0 ? 0.5 : (maxValue - value) / valueRange, HEIGHT),
    ]);
    const [lastX, lastY] = points.at(-1);
    return (
        <View testID="sparkline" aria-hidden>
            <Svg width={WIDTH} height={HEIGHT}>
                <Polyline
                    points={points.join(' ')}
                    fill="none"
                    stroke={colors.accent}
                    strokeWidth={2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors.accent} />
            </Svg>
        </View>
    );
};

export default Sparkline;
