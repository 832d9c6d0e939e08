import { chunk } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import Panel from './Panel';

/** The window width, in dp at font scale 1, that each metric needs on a single line. */
const MIN_WIDTH_PER_METRIC = 70;

/** `metrics` is `[{ label, value, tone }]`. They wrap in pairs at large text sizes. */
const MetricBar = ({ metrics }) => {
    const styles = useStyles(createStyles);
    const { width, fontScale } = useWindowDimensions();
    const isGrid = width < metrics.length * MIN_WIDTH_PER_METRIC * fontScale;

    const renderMetric = ({ label, value, tone }) => (
        <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.metric, isGrid && styles.gridCell]}
        >
            <AppText variant="metric" tone={tone} isCentered>
                {value}
            </AppText>
            <AppText variant="caption" isCentered>
                {label}
            </AppText>
        </View>
    );

    return (
        <Panel isPadded={false}>
            <View style={styles.metrics}>
                {chunk(metrics, 2).map((pair) => (
                    <View
                        key={pair[0].label}
                        style={[styles.pair, isGrid ? styles.gridRow : { flexGrow: pair.length }]}
                    >
                        {pair.map(renderMetric)}
                    </View>
                ))}
            </View>
        </Panel>
    );
};

const createStyles = ({ colors, spacing }) => ({
    metrics: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: spacing.md,
        // The panel clips the divider of the first metric on each line.
        marginLeft: -1,
        paddingVertical: 10,
    },
    pair: { flexDirection: 'row', maxWidth: '100%' },
    gridRow: { width: '100%' },
    gridCell: { flexBasis: 0 },
    metric: {
        flexGrow: 1,
        flexShrink: 1,
        paddingHorizontal: spacing.sm,
        borderLeftWidth: 1,
        borderColor: colors.border,
    },
});

export default MetricBar;
