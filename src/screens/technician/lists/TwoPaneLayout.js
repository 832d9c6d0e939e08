import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../../hooks/useBackHandler';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useStyles } from '../../../theme';
import DetailPlaceholder from './DetailPlaceholder';
import { ListContent, TwoPaneContext } from './TwoPaneContext';

const MIN_LIST_WIDTH = 320;

/** `innerEdge` is the side that touches the other pane, and therefore has no safe-area inset. */
const Pane = ({ innerEdge, children, ...viewProps }) => {
    const insets = useSafeAreaInsets();
    return (
        <SafeAreaInsetsContext.Provider value={innerEdge ? { ...insets, [innerEdge]: 0 } : insets}>
            <View {...viewProps}>{children}</View>
        </SafeAreaInsetsContext.Provider>
    );
};

/**
 * In a wide window, shows the `detail` node beside the list in `children`. In a narrow one the same
 * node covers the list, so that its open forms survive a rotation. `isEmbedded` is true in a tab.
 *
 * While `detail` is null, the second pane is an EmptyView with `emptyDetailProps`, or blank if no
 * row matches. Without those props, or without any row, the list has the full width.
 */
const TwoPaneLayout = ({ detail, emptyDetailProps, isEmbedded, onCloseDetail, children }) => {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const minWidth = MIN_LIST_WIDTH + useSafeAreaInsets().left;
    const isWide = useIsWideLayout();
    const [listContent, setListContent] = useState(ListContent.ROWS);
    const hasDetail = detail !== null;
    const hasPlaceholder = Boolean(emptyDetailProps) && listContent !== ListContent.EMPTY;
    const hasTwoPanes = isWide && (hasDetail || hasPlaceholder);
    const isListCovered = !isWide && hasDetail;
    const contextValue = useMemo(() => ({ hasTwoPanes, setListContent }), [hasTwoPanes]);

    useBackHandler(onCloseDetail, useIsFocused() && isListCovered);
    useLayoutEffect(() => {
        navigation.setOptions({ hasOwnHeader: isListCovered });
    }, [isListCovered, navigation]);

    const placeholder = (
        <DetailPlaceholder
            emptyViewProps={listContent === ListContent.ROWS ? emptyDetailProps : null}
            isEmbedded={isEmbedded}
        />
    );
    return (
        <TwoPaneContext value={contextValue}>
            <View style={styles.panes}>
                <Pane
                    innerEdge={hasTwoPanes ? 'right' : null}
                    aria-hidden={isListCovered}
                    style={hasTwoPanes ? [styles.listPane, { minWidth }] : styles.fill}
                >
                    {children}
                </Pane>
                {hasTwoPanes || isListCovered ? (
                    <Pane
                        innerEdge={hasTwoPanes ? 'left' : null}
                        style={hasTwoPanes ? styles.fill : styles.coveringPane}
                    >
                        {detail ?? placeholder}
                    </Pane>
                ) : null}
            </View>
        </TwoPaneContext>
    );
};

const createStyles = ({ colors }) => ({
    fill: { flex: 1 },
    panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
    listPane: { width: '36%', maxWidth: 440, borderRightWidth: 1, borderColor: colors.border },
    coveringPane: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
});

export default TwoPaneLayout;
