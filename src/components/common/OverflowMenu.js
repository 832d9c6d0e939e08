import { useState } from 'react';
import { Menu } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { getPaperTheme, ThemeProvider, useStyles, useTheme } from '../../theme';
import IconButton from './IconButton';
import ListRow from './ListRow';
import { useOverlayRegistration } from './OverlayContext';

/** `items` is `[{ label, icon, onPress, tone, hint, isDisabled }]`. Falsy items are skipped. */
const OverflowMenu = ({ items }) => {
    const theme = useTheme();
    const styles = useStyles(createStyles);
    const isMotionReduced = useReducedMotion();
    const [isOpen, setIsOpen] = useState(false);
    useOverlayRegistration(isOpen);

    const selectItem = (item) => {
        setIsOpen(false);
        item.onPress();
    };

    const button = (
        <IconButton
            icon="dots-vertical"
            label="More actions"
            tone="primary"
            onPress={() => setIsOpen(true)}
        />
    );
    // A Menu that mounts closed runs its exit animation, which cancels an opening during that time.
    if (!isOpen) {
        return button;
    }
    return (
        <Menu
            visible
            onDismiss={() => setIsOpen(false)}
            anchor={button}
            anchorPosition="bottom"
            // Paper follows the reduce-motion setting only with its default theme.
            theme={{ ...getPaperTheme(theme), animation: { scale: isMotionReduced ? 0 : 1 } }}
            contentStyle={styles.menu}
        >
            <ThemeProvider colorScheme={theme.colorScheme}>
                {items.filter(Boolean).map((item) => (
                    <ListRow
                        key={item.label}
                        role="menuitem"
                        title={item.label}
                        subtitle={item.hint}
                        icon={item.icon}
                        tone={item.tone}
                        isDisabled={item.isDisabled}
                        hasChevron={false}
                        onPress={() => selectItem(item)}
                    />
                ))}
            </ThemeProvider>
        </Menu>
    );
};

const createStyles = ({ colors, radii }) => ({
    menu: {
        width: 272,
        borderRadius: radii.panel,
        borderWidth: 1,
        borderColor: colors.controlBorder,
    },
});

export default OverflowMenu;
