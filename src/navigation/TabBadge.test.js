import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import TabBadge from './TabBadge';

const MID_PULSE_MS = 500;

function measureScaleAfterChange(previousCount, count) {
    render(<TabBadge count={previousCount} />);
    screen.rerender(<TabBadge count={count} />);
    act(() => jest.advanceTimersByTime(MID_PULSE_MS));
    return getAnimatedStyle(screen.getByTestId('tab-badge')).transform[0].scale;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pulses when the count rises', () => {
    expect(measureScaleAfterChange(0, 1)).toBeGreaterThan(1);
});

test('does not pulse when the count falls', () => {
    expect(measureScaleAfterChange(2, 1)).toBe(1);
});

test('does not pulse with reduced motion', () => {
    // Reanimated warns when the system setting is overridden.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    render(<ReducedMotionConfig mode={ReduceMotion.Always} />);

    expect(measureScaleAfterChange(0, 1)).toBe(1);
});
