import { View } from 'react-native';

import { useStyles } from '../../theme';
import AppText from './AppText';

/** Returns the first code point of the first two words of `name`. */
function getInitials(name) {
    const words = name.trim().split(/\s+/, 2);
    return words
        .map((word) => Array.from(word)[0])
        .join('')
        .toUpperCase();
}

const UserAvatar = ({ name, size = 48 }) => {
    const styles = useStyles(createStyles);
    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
            <AppText
                variant={size < 40 ? 'badge' : 'cardTitle'}
                tone="accent"
                allowFontScaling={false}
            >
                {getInitials(name)}
            </AppText>
        </View>
    );
};

const createStyles = ({ colors, radii }) => ({
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.accentTint,
    },
});

export default UserAvatar;
