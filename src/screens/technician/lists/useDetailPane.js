import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsWideLayout } from '../../../hooks/useIsWideLayout';

/**
 * The selection of a TwoPaneLayout. In a wide window `openDetail(routeName, params)` sets
 * `detailParams`, which is null while nothing is selected. In a narrow one it navigates.
 */
export function useDetailPane() {
    const navigation = useNavigation();
    const isWide = useIsWideLayout();
    const [detailParams, setDetailParams] = useState(null);

    const openDetail = useCallback(
        (routeName, params) => {
            Keyboard.dismiss();
            // A toast's action can call this after the user has changed tabs.
            if (isWide && navigation.isFocused()) {
                setDetailParams(params);
            } else {
                navigation.navigate(routeName, params);
            }
        },
        [isWide, navigation]
    );
    const closeDetail = useCallback(() => setDetailParams(null), []);

    return { detailParams, openDetail, closeDetail };
}
