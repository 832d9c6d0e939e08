import { noop } from 'es-toolkit';
import { createContext, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Space under the focused input for its hint or error. */
const INPUT_CLEARANCE = 40;

/** A function that AppTextInput calls with its ref on focus, and with null on blur. */
export const FocusedInputContext = createContext(noop);

/** A ScrollView that keeps its focused input visible when the keyboard reduces its height. */
const FormScrollView = ({ ref, ...scrollViewProps }) => {
    const isMotionReduced = useReducedMotion();
    const scrollViewRef = useRef(null);
    const [focusedInputRef, setFocusedInputRef] = useState(null);
    const scrollOffsetRef = useRef(0);
    useImperativeHandle(ref, () => scrollViewRef.current);

    const storeScrollOffset = (event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    };

    const scrollToFocusedInput = (event) => {
        const viewportHeight = event.nativeEvent.layout.height;
        const scrollView = scrollViewRef.current;
        if (!scrollView || !focusedInputRef?.current) {
            return;
        }
        focusedInputRef.current.measureLayout(
            scrollView.getInnerViewRef(),
            (x, y, width, height) => {
                const requiredOffset = y + height + INPUT_CLEARANCE - viewportHeight;
                if (requiredOffset > scrollOffsetRef.current) {
                    scrollView.scrollTo({
                        y: Math.min(requiredOffset, y),
                        animated: !isMotionReduced,
                    });
                }
            }
        );
    };

    return (
        <FocusedInputContext value={setFocusedInputRef}>
            <ScrollView
                ref={scrollViewRef}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={100}
                onScroll={storeScrollOffset}
                onLayout={scrollToFocusedInput}
                {...scrollViewProps}
            />
        </FocusedInputContext>
    );
};

export default FormScrollView;
