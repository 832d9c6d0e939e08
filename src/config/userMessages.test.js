import { ErrorCode } from '@shiftwrench/functions/shared/errors';
import { getUserMessage, getUserSentence } from './userMessages';

const ALL_CODES = Object.values(ErrorCode);

test('every ErrorCode has a user message', () => {
    const fallbackMessage = getUserMessage(new Error());

    expect(ALL_CODES.filter((code) => getUserMessage({ code }) === fallbackMessage)).toEqual([]);
});

test('no message shows a code, a missing detail or a technical term', () => {
    const technicalText = /[A-Z]_[A-Z]|undefined|NaN|outbox|CMMS/;

    expect(ALL_CODES.filter((code) => technicalText.test(getUserMessage({ code })))).toEqual([]);
});

test('an unexpected error does not show its own message', () => {
    expect(getUserMessage(new TypeError('task is null'))).toMatch(/^Something went wrong\./);
});

test("a CMMS refusal includes the CMMS's reason", () => {
    const error = { code: ErrorCode.CMMS_REFUSED, details: { reason: 'The period is closed.' } };

    expect(getUserMessage(error)).toBe('The maintenance system refused it: The period is closed.');
});

test('unsent images are counted and followed by their cause', () => {
    const details = {
        unsentCount: 1,
        fileCount: 3,
        cause: { code: ErrorCode.NETWORK_UNREACHABLE },
    };

    expect(getUserMessage({ code: ErrorCode.MEDIA_NOT_SENT, details })).toBe(
        '1 of 3 images did not send. The connection dropped.'
    );
});

test.each([
    [ErrorCode.CONNECTION_REQUIRED, 'Needs a connection.'],
    [ErrorCode.NETWORK_UNREACHABLE, 'The connection dropped.'],
])('the sentence for %s has one final period', (code, expectedSentence) => {
    expect(getUserSentence({ code })).toBe(expectedSentence);
});
