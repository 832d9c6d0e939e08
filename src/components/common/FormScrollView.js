import { createContext, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

/** Space under the focused input for its hint or error. */
const INPUT_CLEARANCE = 40;

/** A ref in which AppTextInput stores its instance while it has focus. */
export const FocusedInputContext = createContext(null);

/** A ScrollView that keeps its focused input visible when the keyboard reduces its height. */
const FormScrollView = ({ ref, ...scrollViewProps }) => {
    const scrollViewRef = useRef(null);
    const focusedInputRef = useRef(null);
    const scrollOffsetRef = useRef(0);
    useImperativeHandle(ref, () => scrollViewRef.current);

    const storeScrollOffset = (event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    };

    const scrollToFocusedInput = (event) => {
        const viewportHeight = event.nativeEvent.layout.height;
        const scrollView = scrollViewRef.current;
        if (!scrollView || !focusedInputRef.current) {
            return;
        }
        focusedInputRef.current.measureLayout(
            scrollView.getInnerViewRef(),
            (x, y, width, height) => {
                const requiredOffset = y + height + INPUT_CLEARANCE - viewportHeight;
                if (requiredOffset > scrollOffsetRef.current) {
                    scrollView.scrollTo({ y: Math.min(requiredOffset, y) });
                }
            }
        );
    };

    return (
        <FocusedInputContext value={focusedInputRef}>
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
