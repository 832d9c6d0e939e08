import { eraseDeviceData } from '../deviceData.js';
import { getAppControl, restartApp } from './appFrame.js';
import CommandButton from './CommandButton.js';
import Section from './Section.js';

async function reinstallApp() {
    await eraseDeviceData();
    restartApp();
}

const AppSection = () => (
    <Section icon="application-cog-outline" title="App">
        <div className="button-group">
            <CommandButton onRun={restartApp}>Restart</CommandButton>
            <CommandButton onRun={() => getAppControl().suspendApp(6)}>
                Background for 6 minutes
            </CommandButton>
            <CommandButton onRun={() => getAppControl().setAppState('background')}>
                Leave the app
            </CommandButton>
            <CommandButton
                onRun={() => getAppControl().runBackgroundFetch()}
                successText="Background fetch finished."
            >
                Run background fetch
            </CommandButton>
            <CommandButton onRun={() => getAppControl().expireSession()}>
                Expire the session
            </CommandButton>
            <CommandButton onRun={reinstallApp}>Erase device data</CommandButton>
        </div>
    </Section>
);

export default AppSection;
