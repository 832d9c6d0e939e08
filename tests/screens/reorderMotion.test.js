import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import {
    getAnimatedStyle,
    ReducedMotionConfig,
    ReduceMotion,
    startMapper,
    stopMapper,
} from 'react-native-reanimated';
import PinnedTasks from '../../src/screens/technician/lists/PinnedTasks';
import { buildTask } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { renderApp, runAndSettle } from '../support/renderApp';
import { getCard } from '../support/taskLists';

const BELT = 'Tension the belt';
const CARD_LAYOUT = { width: 320, height: 100 };
const FRAME_MS = 17;
const GRID_LAYOUT_MS = 1000;
const MID_TRANSITION_MS = 100;

function advanceAnimations(durationMs) {
    return runAndSettle(async () => {
        await jest.advanceTimersByTimeAsync(durationMs);
        // A phone runs Reanimated's pending mappers on every frame. In Jest, starting one runs them.
        stopMapper(startMapper(noop));
        await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
}

/** Returns the offset, in dp from the top of the grid, of the cell that contains `element`. */
function getCellOffset(element) {
    const { top, transform } = element.props.jestAnimatedStyle ? getAnimatedStyle(element) : {};
    if (top === undefined) {
        return getCellOffset(element.parent);
    }
    const { translateY = 0 } = Object.assign({}, ...transform);
    return top + translateY;
}

/** Moves the second of two pinned cards up, and returns its offset during the transition. */
async function measureOffsetAfterMove(reduceMotionMode) {
    // Reanimated warns when the system setting is overridden.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    render(<ReducedMotionConfig mode={reduceMotionMode} />);
    const tasks = [
        buildTask({ pinned: true, pinOrder: 1 }),
        buildTask({ pinned: true, pinOrder: 2, description: BELT }),
    ];
    await renderApp(await createTestServices({ tasks }));
    const grid = screen.UNSAFE_getByType(PinnedTasks);
    for (const view of grid.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
        fireEvent(view, 'layout', { nativeEvent: { layout: CARD_LAYOUT } });
    }
    await advanceAnimations(GRID_LAYOUT_MS);

    await runAndSettle(() =>
        fireEvent(screen.getByLabelText(`Reorder ${BELT}`), 'accessibilityAction', {
            nativeEvent: { actionName: 'moveUp' },
        })
    );
    await advanceAnimations(MID_TRANSITION_MS);
    return getCellOffset(getCard(BELT));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('a reordered card slides to its new position', async () => {
    const offset = await measureOffsetAfterMove(ReduceMotion.Never);

    expect(offset).toBeGreaterThan(0);
    expect(offset).toBeLessThan(CARD_LAYOUT.height);
});

test('with reduced motion a reordered card moves at once', async () => {
    expect(await measureOffsetAfterMove(ReduceMotion.Always)).toBe(0);
});
