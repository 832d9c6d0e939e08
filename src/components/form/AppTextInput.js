import {
    useContext,
    useEffect,
    useImperativeHandle,
    useLayoutEffect,
    useRef,
    useState,
} from 'react';
import { TextInput } from 'react-native';

import { MAX_FONT_SCALE, useStyles, useTheme } from '../../theme';
import { FormScrollContext } from '../common/FormScrollView';

/** A themed TextInput without a frame or label. `isInvalid` scrolls the error under it into view. */
const AppTextInput = ({
    ref,
    value,
    isInvalid,
    onChangeText,
    onFocus,
    onBlur,
    style,
    ...inputProps
}) => {
    const { colors, colorScheme } = useTheme();
    const styles = useStyles(createStyles);
    const inputRef = useRef(null);
    const { setFocusedInput, scrollToInput } = useContext(FormScrollContext);
    useImperativeHandle(ref, () => inputRef.current);
    useEffect(() => {
        if (isInvalid) {
            scrollToInput(inputRef);
        }
    }, [isInvalid, scrollToInput]);

    // Inside a Portal, the new `value` arrives one commit after the change. Without the pending
    // text, TextInput would restore the old value during that commit and move the cursor.
    const [pendingText, setPendingText] = useState(null);
    useLayoutEffect(() => setPendingText(null), [pendingText]);

    const handleChangeText = (text) => {
        setPendingText(text);
        onChangeText(text);
    };
    const handleFocus = (event) => {
        setFocusedInput(inputRef);
        onFocus?.(event);
    };
    const handleBlur = (event) => {
        setFocusedInput(null);
        onBlur?.(event);
    };

    return (
        <TextInput
            ref={inputRef}
            value={pendingText ?? value}
            onChangeText={handleChangeText}
            onFocus={handleFocus}
            onBlur={handleBlur}
            placeholderTextColor={colors.textTertiary}
            cursorColor={colors.accent}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, style]}
            {...inputProps}
        />
    );
};

const createStyles = ({ colors, sizes, typography }) => ({
    input: {
        minWidth: 0,
        minHeight: sizes.touchTarget,
        padding: 0,
        color: colors.textPrimary,
        fontSize: typography.body.fontSize,
    },
});

export default AppTextInput;
