import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyView } from '../../../components/common';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useStyles } from '../../../theme';
import { IsBesideListContext } from './IsBesideListContext';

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
 * node covers the list, so that its open forms survive a rotation. While `detail` is null, the
 * second pane is an EmptyView with `emptyDetailProps`; without those the list has the full width.
 * With `isEmbedded` the layout is inside a tab, which takes the safe area.
 */
const TwoPaneLayout = ({ detail, emptyDetailProps, isEmbedded, onCloseDetail, children }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isWide = useIsWideLayout();
    const hasDetail = detail !== null;
    const hasTwoPanes = isWide && (hasDetail || Boolean(emptyDetailProps));
    const isListCovered = !isWide && hasDetail;
    const minWidth = MIN_LIST_WIDTH + (isEmbedded ? 0 : insets.left);
    useBackHandler(onCloseDetail, useIsFocused() && isListCovered);

    return (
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
                    <IsBesideListContext.Provider value={hasTwoPanes}>
                        {detail ?? (
                            <EmptyView tone="neutral" {...emptyDetailProps} style={styles.fill} />
                        )}
                    </IsBesideListContext.Provider>
                </Pane>
            ) : null}
        </View>
    );
};

const createStyles = ({ colors }) => ({
    fill: { flex: 1 },
    panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
    listPane: { width: '36%', maxWidth: 440, borderRightWidth: 1, borderColor: colors.border },
    coveringPane: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
});

export default TwoPaneLayout;
