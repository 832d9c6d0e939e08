import { AppError, ErrorCode } from '@shiftwrench/functions/shared/errors';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { renderWithTheme } from '../../tests/support/renderWithTheme';
import { ActionButton, AppText } from '../components/common';
import { getUserMessage } from '../config/userMessages';
import { useAsyncAction } from './useAsyncAction';

const STORAGE_ERROR = new AppError(ErrorCode.STORAGE_WRITE_FAILED, 'setMany failed');

const SaveForm = ({ action, options }) => {
    const { runAction, errorMessage } = useAsyncAction(action, options);
    return (
        <>
            <ActionButton label="Save" onPress={() => runAction()} />
            <AppText>{errorMessage}</AppText>
        </>
    );
};

function renderSaveForm(action, options) {
    const services = {
        clock: { getTime: jest.fn(() => 0) },
        crashReporter: { reportError: jest.fn() },
    };
    renderWithTheme(<SaveForm action={action} options={options} />, { services });
    return services;
}

async function pressSave() {
    await act(async () => {
        fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    });
}

test('ignores a call while the action runs', async () => {
    const action = jest.fn(() => new Promise(noop));
    renderSaveForm(action);
    await pressSave();

    await pressSave();

    expect(action).toHaveBeenCalledTimes(1);
});

test.each([
    { elapsedMs: 100, expectedCallCount: 1 },
    { elapsedMs: 400, expectedCallCount: 2 },
    { elapsedMs: -3_600_000, expectedCallCount: 2 },
])(
    'two presses $elapsedMs ms apart have a call count of $expectedCallCount',
    async ({ elapsedMs, expectedCallCount }) => {
        const action = jest.fn();
        const { clock } = renderSaveForm(action);
        await pressSave();
        clock.getTime.mockReturnValue(elapsedMs);

        await pressSave();

        expect(action).toHaveBeenCalledTimes(expectedCallCount);
    }
);

test('displays a failure as a toast', async () => {
    renderSaveForm(jest.fn().mockRejectedValue(STORAGE_ERROR));

    await pressSave();

    expect(screen.getByRole('alert', { name: getUserMessage(STORAGE_ERROR) })).toBeOnTheScreen();
});

test('returns an inline failure without a toast', async () => {
    renderSaveForm(jest.fn().mockRejectedValue(STORAGE_ERROR), { isErrorInline: true });

    await pressSave();

    expect(screen.getByText(getUserMessage(STORAGE_ERROR))).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
});

test('clears the error when an immediate retry succeeds', async () => {
    renderSaveForm(jest.fn().mockRejectedValueOnce(STORAGE_ERROR), { isErrorInline: true });
    await pressSave();

    await pressSave();

    expect(screen.queryByText(getUserMessage(STORAGE_ERROR))).toBeNull();
});

test('sends an unexpected error to the crash reporter', async () => {
    const error = new TypeError('task is undefined');
    const { crashReporter } = renderSaveForm(jest.fn().mockRejectedValue(error));

    await pressSave();

    expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('does not send an AppError to the crash reporter', async () => {
    const { crashReporter } = renderSaveForm(jest.fn().mockRejectedValue(STORAGE_ERROR));

    await pressSave();

    expect(crashReporter.reportError).not.toHaveBeenCalled();
});
