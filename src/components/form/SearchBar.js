import { View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStyles } from '../../theme';
import { AppIcon, IconButton } from '../common';
import AppTextInput from './AppTextInput';

/** `placeholder` is also the accessible name, which is never shortened. */
const SearchBar = ({ value, onChangeText, placeholder, style, ...inputProps }) => {
    const styles = useStyles(createStyles);
    const isNarrow = useIsNarrowWindow();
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
