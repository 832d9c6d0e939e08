import { getUserMessage } from '../../../src/config/userMessages.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../../cmms/testLogins.js';
import { getAppControl } from './appFrame.js';
import CommandButton from './CommandButton.js';
import Section from './Section.js';

/** The sign-in form is bypassed, so the panel displays the message that the form would. */
function signIn(login) {
    return getAppControl()
        .signIn(login)
        .catch((cause) => {
            throw new Error(getUserMessage(cause), { cause });
        });
}

const LoginsSection = () => (
    <Section icon="account-key-outline" title="Test logins" detail={`Password: ${TEST_PASSWORD}`}>
        <div className="button-group">
            {TEST_LOGINS.map((login) => (
                <CommandButton key={login.username} onRun={() => signIn(login)}>
                    {login.username} <small>{login.label}</small>
                </CommandButton>
            ))}
        </div>
    </Section>
);

export default LoginsSection;
