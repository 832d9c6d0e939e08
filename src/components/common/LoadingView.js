import { ActivityIndicator, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import AppText from './AppText';

const LoadingView = ({ message = 'Loading…' }) => {
    const { colors } = useTheme();
    const styles = useStyles(createStyles);
    return (
        <View accessible role="progressbar" aria-label={message} aria-busy style={styles.container}>
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
            <AppText variant="secondary" isCentered>
                {message}
            </AppText>
        </View>
    );
};

const createStyles = ({ spacing }) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        padding: spacing.xl,
    },
});

export default LoadingView;
