// Window sizes for the tests of tablet layouts.
import { Dimensions } from 'react-native';
import { runAndSettle } from './renderApp';

export const DEFAULT_WINDOW = Dimensions.get('window');
export const TABLET_LANDSCAPE = { width: 1180, height: 820 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };

export function resizeWindow(size) {
    return runAndSettle(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, ...size } }));
}
