// Everything that a phone's operating system draws over an app.
import Icon from '../Icon.js';
import NotificationBanner from './NotificationBanner.js';
import SystemDialog from './SystemDialog.js';
import { answerPrompt, setAppState, useSystemState } from './systemState.js';
import './systemUi.css';

/** Fills the safe-area insets, so it is invisible in a window that has none. */
const SystemBars = () => (
    <div aria-hidden>
        <div className="status-bar" />
        <div className="home-indicator" />
    </div>
);

const Launcher = () => (
    <div className="launcher">
        <button aria-label="Open ShiftWrench" onClick={() => setAppState('active')}>
            <span className="app-icon">
                <Icon name="wrench-clock" size={40} />
            </span>
            ShiftWrench
        </button>
    </div>
);

const Prompt = ({ prompt }) => (
    <SystemDialog
        label={prompt.title}
        className="system-prompt"
        onCancel={() => answerPrompt(false)}
    >
        <Icon name={prompt.icon} size={36} />
        <h2>{prompt.title}</h2>
        <button onClick={() => answerPrompt(true)}>{prompt.confirmLabel}</button>
        <button onClick={() => answerPrompt(false)}>{prompt.cancelLabel}</button>
    </SystemDialog>
);

const SystemUi = () => {
    const { appState, prompts, notification } = useSystemState();
    const isInBackground = appState === 'background';
    return (
        <>
            {isInBackground && <Launcher />}
            <SystemBars />
            {notification && (
                <NotificationBanner notification={notification} isPersistent={isInBackground} />
            )}
            {prompts.length > 0 && <Prompt prompt={prompts[0]} />}
        </>
    );
};

export default SystemUi;
