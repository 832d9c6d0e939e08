import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

const LINE_END_PATTERN = /[\r\n]$/;

/**
 * An invisible input for scanners that act as a keyboard and end each code with Enter. It holds the
 * focus while `isEnabled`. It is uncontrolled, because a scanner types faster than React renders.
 */
const HardwareScannerInput = ({ isEnabled, onScan }) => {
    const inputRef = useRef(null);

    useEffect(() => {
        if (isEnabled) {
            inputRef.current.focus();
        }
    }, [isEnabled]);

    function submitText(text) {
        inputRef.current.clear();
        // A CR LF suffix arrives as two Enter keys, the second with no text.
        if (text.trim() !== '') {
            onScan(text);
        }
    }

    if (!isEnabled) {
        return null;
    }
    return (
        <TextInput
            ref={inputRef}
            testID="hardware-scanner-input"
            aria-hidden
            showSoftInputOnFocus={false}
            submitBehavior="submit"
            blurOnSubmit={false}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            caretHidden
            contextMenuHidden
            disableFullscreenUI
            // Built-in scanners insert the code and its line end as one text, without key events.
            onChangeText={(text) => LINE_END_PATTERN.test(text) && submitText(text)}
            onSubmitEditing={(event) => submitText(event.nativeEvent.text)}
            style={styles.input}
        />
    );
};

const styles = StyleSheet.create({
    // Android does not focus a view without a size.
    input: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});

export default HardwareScannerInput;
