import { useWindowDimensions, View } from 'react-native';

import { useStyles } from '../../theme';
import { AppIcon, IconButton } from '../common';
import AppTextInput from './AppTextInput';

/** The window width, in dp at font scale 1, that fits the longest placeholder. */
const MIN_FULL_PLACEHOLDER_WIDTH = 300;

/** `placeholder` is also the accessible name, which is never shortened. */
const SearchBar = ({ value, onChangeText, placeholder, style, ...inputProps }) => {
    const styles = useStyles(createStyles);
    const { width, fontScale } = useWindowDimensions();
    const isNarrow = width < MIN_FULL_PLACEHOLDER_WIDTH * fontScale;
    return (
        <View style={[styles.bar, style]}>
            <AppIcon name="magnify" />
            <AppTextInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={isNarrow ? 'Search' : placeholder}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                disableFullscreenUI
                style={styles.input}
                {...inputProps}
            />
            {value ? (
                <IconButton
                    icon="close-circle"
                    iconSize={20}
                    label="Clear search"
                    onPress={() => onChangeText('')}
                />
            ) : null}
        </View>
    );
};

const createStyles = ({ colors, radii, spacing }) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.md,
        borderRadius: radii.control,
        backgroundColor: colors.mutedFill,
    },
    input: { flex: 1, paddingHorizontal: spacing.sm },
});

export default SearchBar;
