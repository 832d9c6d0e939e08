import { View } from 'react-native';
import { AppLogo } from '../../components/common';
import { useStyles } from '../../theme';

/** Continues the native launch screen. It is also what the app switcher shows with the lock on. */
const LaunchScreen = () => {
    const styles = useStyles(createStyles);
    return (
        <View accessible role="img" aria-label="ShiftWrench" style={styles.screen}>
            <AppLogo size={96} />
        </View>
    );
};

const createStyles = ({ colors }) => ({
    screen: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.canvas,
    },
});

export default LaunchScreen;
