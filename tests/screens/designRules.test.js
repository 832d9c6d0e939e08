// The rules that apply to every screen: roles, accessible names, touch targets and reduced motion.
import { screen } from '@testing-library/react-native';
import { Animated, Pressable, ScrollView } from 'react-native';
import { Menu } from 'react-native-paper';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import {
    ActionButton,
    AppIcon,
    BottomSheet,
    displayToast,
    OverflowMenu,
} from '../../src/components/common';
import { RouteName } from '../../src/config/routeNames';
import { DEFAULT_ASSET, DEFAULT_WORK_ORDER } from '../support/builders';
import { listControlViolations } from '../support/controlRules';
import {
    createMidShiftDevice,
    PART,
    REASSIGNED_TASK,
    REPORT,
} from '../support/createMidShiftDevice';
import { TASK_ID } from '../support/createTaskDevice';
import { createTestServices } from '../support/createTestServices';
import { addPhoto } from '../support/mediaEntries';
import { pressButton, renderApp, runAndSettle } from '../support/renderApp';
import { renderWithTheme } from '../support/renderWithTheme';
import { scanBarcode } from '../support/scanning';

jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: jest.fn(() => false),
}));

describe('listControlViolations', () => {
    const VALID_PROPS = { role: 'button', 'aria-label': 'Pin', style: { width: 48, height: 48 } };
    const SMALL_STYLE = { width: 48, height: 40 };

    test.each([
        [{ role: undefined }, ['Control "Pin" has no role']],
        [{ 'aria-label': undefined }, ['A View control has no accessible name']],
        [{ style: SMALL_STYLE }, ['Control "Pin" has a target of 48 x 40 dp']],
        [{ style: SMALL_STYLE, hitSlop: 4 }, []],
    ])('for a control with %p returns %j', (props, expectedViolations) => {
        renderWithTheme(
            <Pressable {...VALID_PROPS} {...props}>
                <AppIcon name="pin" />
            </Pressable>
        );

        expect(listControlViolations()).toEqual(expectedViolations);
    });
});

describe('every control has a role, a name and a 48 dp target', () => {
    let device;

    beforeEach(async () => {
        device = await createMidShiftDevice();
    });

    /** Each route reads only its own parameters. */
    async function openRoute(routeName) {
        await renderApp(device, routeName, {
            taskId: routeName === RouteName.CONFLICT_REVIEW ? REASSIGNED_TASK.id : TASK_ID,
            workOrderId: routeName === RouteName.WORK_ORDER ? DEFAULT_WORK_ORDER.id : undefined,
            assetId: DEFAULT_ASSET.id,
            partId: PART.id,
            reportId: REPORT.id,
            entryId: await addPhoto(device),
        });
    }

    test.each(Object.values(RouteName))('on the route %s', async (routeName) => {
        await openRoute(routeName);

        expect(listControlViolations()).toEqual([]);
        // The recovery screen, which replaces a route that throws, would also pass.
        expect(device.crashReporter.reportError).not.toHaveBeenCalled();
    });

    test.each([
        [RouteName.QUEUE, ['Filters']],
        [RouteName.QUEUE, ['Filters', 'Work order']],
        [RouteName.QUEUE, ['Assign: Repack the gland']],
        [RouteName.QUEUE, ['Assign to me: Repack the gland']],
        [RouteName.TASK_DETAIL, ['More actions']],
        [RouteName.TASK_DETAIL, ['Status: In progress']],
        [RouteName.TASK_DETAIL, ['Put on hold']],
        [RouteName.TASK_DETAIL, ['Entered for today']],
        [RouteName.TASK_DETAIL, ['Outer race is pitted.']],
        [RouteName.TASK_DETAIL, [/^Add a reading/]],
        [RouteName.PART, ['Add to WO-1042']],
        [RouteName.MEDIA_VIEWER, ['Add caption']],
        [RouteName.NEW_TASK, [/^Asset:/]],
        [RouteName.NEW_TASK, [/^Due date:/]],
        [RouteName.PROBLEM_REPORT, ['Dismiss']],
        [RouteName.CONFLICT_REVIEW, [/^Re-apply to/]],
        [RouteName.SETTINGS, ['Appearance']],
        [RouteName.SETTINGS, ['Sign out']],
    ])('in the overlay that opens on %s after %p', async (routeName, buttonNames) => {
        await openRoute(routeName);

        for (const buttonName of buttonNames) {
            await pressButton(buttonName);
        }

        expect(listControlViolations()).toEqual([]);
    });

    test('after the scan of an unknown code', async () => {
        await openRoute(RouteName.SCAN);

        await scanBarcode('X-999');

        expect(listControlViolations()).toEqual([]);
    });

    async function restartWithLock() {
        await device.lockService.setLockEnabled(true);
        device.biometrics.authenticateUser.mockResolvedValue(false);
        await device.restartApp();
    }

    function stopForgottenTimer() {
        device.clock.advanceHours(13);
        return device.timerService.stopTimer();
    }

    test.each([
        ['Sign in to ShiftWrench', () => device.sessionService.signOut()],
        [
            'Getting ready for offline',
            () => device.store.setState({ hasStartedWorking: false, workingSetTime: null }),
        ],
        ['ShiftWrench is locked', restartWithLock],
        ['Your session has ended', () => device.clock.advanceHours(17)],
        ['How long did you work?', stopForgottenTimer],
    ])('in the state that reads "%s"', async (expectedText, enterState) => {
        await enterState();

        await renderApp(device);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(listControlViolations()).toEqual([]);
    });
});

describe('with reduced motion', () => {
    beforeEach(() => useReducedMotion.mockReturnValue(true));
    afterEach(() => useReducedMotion.mockReturnValue(false));

    test('a pressed button dims without scaling', () => {
        renderWithTheme(<ActionButton label="Complete" testOnly_pressed />);

        expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.6, transform: undefined });
    });

    test('a sheet is in its final position after one frame', async () => {
        // Reanimated warns when the system setting is overridden.
        const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
        renderWithTheme(
            <>
                <ReducedMotionConfig mode={ReduceMotion.Always} />
                <BottomSheet title="Put on hold" onClose={jest.fn()} />
            </>
        );
        warningSpy.mockRestore();

        await runAndSettle(() => new Promise(requestAnimationFrame));

        expect(screen.getByLabelText('Put on hold')).toHaveAnimatedStyle({
            transform: [{ translateY: 0 }],
        });
    });

    test('a toast appears without sliding', async () => {
        renderWithTheme(<></>);
        const timingSpy = jest.spyOn(Animated, 'timing');

        await runAndSettle(() => displayToast({ message: 'Completed' }));

        expect(timingSpy.mock.lastCall[1]).toMatchObject({ toValue: 1, duration: 0 });
    });

    test('a menu opens without scaling', async () => {
        renderWithTheme(<OverflowMenu items={[]} />);

        await pressButton('More actions');

        expect(screen.UNSAFE_getByType(Menu).props.theme.animation.scale).toBe(0);
    });

    test('a form scrolls to its invalid field without animation', async () => {
        await renderApp(await createTestServices(), RouteName.NEW_PROBLEM_REPORT);

        await pressButton('Send report');

        expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: false });
    });

    test.each([RouteName.SETTINGS, RouteName.NEW_PROBLEM_REPORT])(
        'the route %s fades in',
        async (routeName) => {
            const { navigationRef } = await renderApp(await createTestServices(), routeName);

            expect(navigationRef.getCurrentOptions().animation).toBe('fade');
        }
    );
});
