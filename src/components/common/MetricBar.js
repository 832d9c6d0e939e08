import { chunk } from 'es-toolkit';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';
import Panel from './Panel';

/** `metrics` is `[{ label, value, tone }]`. They wrap in pairs at large text sizes. */
const MetricBar = ({ metrics }) => {
    const styles = useStyles(createStyles);

    const renderMetric = ({ label, value, tone }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.metric}>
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
                    <View key={pair[0].label} style={[styles.pair, { flexGrow: pair.length }]}>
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
    metric: {
        flexGrow: 1,
        flexShrink: 1,
        paddingHorizontal: spacing.sm,
        borderLeftWidth: 1,
        borderColor: colors.border,
    },
});

export default MetricBar;
