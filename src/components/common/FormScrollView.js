import { noop } from 'es-toolkit';
import { createContext, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Space under an input for its hint or error, in dp at font scale 1. */
const INPUT_CLEARANCE = 48;

/** AppTextInput passes its ref to both functions, and null to `setFocusedInput` on blur. */
export const FormScrollContext = createContext({ setFocusedInput: noop, scrollToInput: noop });

/** A ScrollView that keeps its focused input visible when the keyboard reduces its height. */
const FormScrollView = ({ ref, onChangeOffset = noop, ...scrollViewProps }) => {
    const isMotionReduced = useReducedMotion();
    const clearance = INPUT_CLEARANCE * useWindowDimensions().fontScale;
    const scrollViewRef = useRef(null);
    const [focusedInputRef, setFocusedInputRef] = useState(null);
    const scrollOffsetRef = useRef(0);
    const viewportHeightRef = useRef(null);
    useImperativeHandle(ref, () => scrollViewRef.current);

    const scrollToInput = useCallback(
        (inputRef) => {
            const scrollView = scrollViewRef.current;
            if (!scrollView || !inputRef?.current || viewportHeightRef.current === null) {
                return;
            }
            inputRef.current.measureLayout(scrollView.getInnerViewRef(), (x, y, width, height) => {
                const requiredOffset = y + height + clearance - viewportHeightRef.current;
                if (requiredOffset > scrollOffsetRef.current) {
                    scrollView.scrollTo({
                        y: Math.min(requiredOffset, y),
                        animated: !isMotionReduced,
                    });
                }
            });
        },
        [clearance, isMotionReduced]
    );
    const contextValue = useMemo(
        () => ({ setFocusedInput: setFocusedInputRef, scrollToInput }),
        [scrollToInput]
    );

    const handleScroll = (event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        onChangeOffset(scrollOffsetRef.current);
    };
    const handleLayout = (event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        scrollToInput(focusedInputRef);
    };

    return (
        <FormScrollContext value={contextValue}>
            <ScrollView
                ref={scrollViewRef}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={100}
                onScroll={handleScroll}
                onLayout={handleLayout}
                {...scrollViewProps}
            />
        </FormScrollContext>
    );
};

export default FormScrollView;
