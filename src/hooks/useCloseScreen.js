import { useNavigation } from '@react-navigation/native';

/** Returns `closeScreen()`. A second call during the exit transition closes no other screen. */
export function useCloseScreen() {
    const navigation = useNavigation();
    return function closeScreen() {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
}
