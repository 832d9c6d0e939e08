import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from '../../hooks/useSelector';
import { selectIsContentHidden, selectIsLocked } from '../../store/selectors/lock';
import LaunchScreen from '../launch/LaunchScreen';
import LockScreen from './LockScreen';

/**
 * Covers `children` while the app is locked or in the app switcher. After a locked launch they
 * mount at the first unlock, and from then on they stay mounted and keep their state.
 */
const AppLock = ({ children }) => {
    const isLocked = useSelector(selectIsLocked);
    const isContentHidden = useSelector(selectIsContentHidden);
    const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
    if (!isLocked && !hasBeenUnlocked) {
        setHasBeenUnlocked(true);
    }

    return (
        <View style={styles.fill}>
            <View aria-hidden={isContentHidden} collapsable={false} style={styles.fill}>
                {hasBeenUnlocked ? children : null}
            </View>
            {isContentHidden ? (
                <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
                    {isLocked ? <LockScreen /> : <LaunchScreen />}
                </View>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

export default AppLock;
