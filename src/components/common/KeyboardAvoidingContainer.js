import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Fills its parent and keeps `children` above the keyboard. `bottomInset` is safe-area padding
 * inside `children`, which the keyboard may cover. Android has its own implementation.
 */
const KeyboardAvoidingContainer = ({ bottomInset, children }) => {
    const containerRef = useRef(null);
    // KeyboardAvoidingView knows its position in its parent only, not on the screen.
    const [screenOffsetY, setScreenOffsetY] = useState(0);

    const measureScreenOffset = () => {
        containerRef.current?.measure((x, y, width, height, pageX, pageY = 0) =>
            setScreenOffsetY(pageY)
        );
    };

    return (
        <View ref={containerRef} onLayout={measureScreenOffset} style={styles.container}>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={screenOffsetY - bottomInset}
                style={styles.container}
            >
                {children}
            </KeyboardAvoidingView>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { flex: 1, pointerEvents: 'box-none' },
});

export default KeyboardAvoidingContainer;
