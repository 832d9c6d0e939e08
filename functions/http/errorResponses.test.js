import * as logger from 'firebase-functions/logger';
import { AppError, ErrorCode } from '../shared/errors.js';
import { reportError } from './errorResponses.js';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn(), error: jest.fn() }));

afterEach(() => jest.clearAllMocks());

test("logs an unexpected error's stack frames without its message", () => {
    reportError(new TypeError('Invalid value "secret\n    at the pump"'));

    const logText = JSON.stringify(logger.error.mock.calls);
    expect(logText).toContain('errorResponses.test.js');
    expect(logText).not.toMatch(/secret|pump/);
});

test('reports an unexpected error as transient', () => {
    expect(reportError(new Error('Deadline exceeded')).code).toBe(ErrorCode.SERVER_UNAVAILABLE);
});

test("does not log the text of the CMMS's refusal", () => {
    reportError(new AppError(ErrorCode.CMMS_REFUSED, 'Refused', { details: { reason: 'secret' } }));

    expect(logger.warn.mock.calls).toEqual([['Refused', { code: ErrorCode.CMMS_REFUSED }]]);
});
