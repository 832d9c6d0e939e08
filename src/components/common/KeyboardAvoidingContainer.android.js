// React Native's KeyboardAvoidingView ignores a keyboard that is open when it mounts, and Android
// emits no keyboard event when the focus moves into a new sheet. This reads the current metrics.
import { useRef, useState, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

function subscribeToKeyboard(listener) {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
        Keyboard.addListener(eventName, listener)
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardTopY() {
    return Keyboard.metrics()?.screenY ?? Infinity;
}

/** Has the props of KeyboardAvoidingContainer.js. Edge-to-edge Android does not resize the window. */
const KeyboardAvoidingContainer = ({ bottomInset, children }) => {
    const containerRef = useRef(null);
    const [containerBottomY, setContainerBottomY] = useState(0);
    const keyboardTopY = useSyncExternalStore(subscribeToKeyboard, getKeyboardTopY);
    const paddingBottom = Math.max(0, containerBottomY - bottomInset - keyboardTopY);

    const measureContainer = () => {
        containerRef.current?.measure((x, y, width, height, pageX, pageY) =>
            setContainerBottomY(pageY + height)
        );
    };

    return (
        <View
            ref={containerRef}
            testID="keyboard-avoiding-container"
            onLayout={measureContainer}
            style={[styles.container, { paddingBottom }]}
        >
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { flex: 1, pointerEvents: 'box-none' },
});

export default KeyboardAvoidingContainer;
