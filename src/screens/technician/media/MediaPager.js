import { clamp } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import MediaPage from './MediaPage';

/** Swipes through `entries`. Only the page at `index` and its neighbors hold a decoded image. */
const MediaPager = ({ entries, index, onChangeIndex }) => {
    const scrollRef = useRef(null);
    const scrolledIndexRef = useRef(index);
    const [size, setSize] = useState({ width: 0, height: 0 });
    const [isZoomed, setIsZoomed] = useState(false);

    useEffect(() => setIsZoomed(false), [index, entries.length]);

    const scrollToIndex = useCallback(() => {
        scrolledIndexRef.current = index;
        scrollRef.current?.scrollTo({ x: index * size.width, animated: false });
    }, [index, size.width]);

    // A swipe also changes `index`, and must not be interrupted.
    useEffect(() => {
        if (index !== scrolledIndexRef.current) {
            scrollToIndex();
        }
    }, [index, scrollToIndex]);

    function handleLayout({ nativeEvent: { layout } }) {
        setSize({ width: layout.width, height: layout.height });
    }

    function handleScroll({ nativeEvent: { contentOffset } }) {
        const nextIndex = clamp(Math.round(contentOffset.x / size.width), 0, entries.length - 1);
        if (size.width > 0 && nextIndex !== scrolledIndexRef.current) {
            scrolledIndexRef.current = nextIndex;
            onChangeIndex(nextIndex);
        }
    }

    return (
        <View testID="media-pager" onLayout={handleLayout} style={styles.fill}>
            <ScrollView
                // After a rotation, the old scroll offset would point to another page.
                key={size.width}
                ref={scrollRef}
                testID="media-pages"
                horizontal
                pagingEnabled
                scrollEnabled={!isZoomed}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={16}
                onScroll={handleScroll}
                onContentSizeChange={scrollToIndex}
            >
                {entries.map((entry, pageIndex) => (
                    <View key={entry.id} aria-hidden={pageIndex !== index} style={size}>
                        {Math.abs(pageIndex - index) <= 1 ? (
                            <MediaPage
                                entry={entry}
                                size={size}
                                isZoomed={isZoomed && pageIndex === index}
                                onZoomChange={setIsZoomed}
                            />
                        ) : null}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

export default MediaPager;
