import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import AppText from './AppText';

const StatusIndicator = ({ label, tone = 'neutral' }) => {
    const { textColors } = useTheme();
    return (
        <View style={styles.indicator}>
            <View style={[styles.dot, { backgroundColor: textColors[tone] }]} />
            <AppText variant="secondary" tone={tone} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    indicator: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
    dot: { width: 8, height: 8, borderRadius: 4 },
    label: { flexShrink: 1, fontWeight: '500' },
});

export default StatusIndicator;
