export const TEST_PASSWORD = 'wrench';

/** The accounts of the demo sites. */
export const TEST_LOGINS = [
    { username: 'sam', label: 'Technician' },
    { username: 'alex', label: 'Technician' },
    { username: 'jo', label: 'Technician' },
    { username: 'kim', label: 'Technician' },
    { username: 'morgan', label: 'Manager' },
    { username: 'pat', label: 'Disabled account' },
    { username: 'lee', label: 'Technician at another site' },
].map((login) => ({ ...login, password: TEST_PASSWORD }));
