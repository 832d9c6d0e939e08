import { useEffect } from 'react';
import Icon from '../Icon.js';
import { dismissNotification, pressNotification } from './systemState.js';

const DISPLAY_DURATION_MS = 8000;

const NotificationBanner = ({ notification, isPersistent }) => {
    useEffect(() => {
        if (isPersistent) {
            return undefined;
        }
        const timeoutId = setTimeout(dismissNotification, DISPLAY_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [notification, isPersistent]);

    return (
        <div className="notification-banner" role="status">
            <button className="notification-content" onClick={pressNotification}>
                <span className="app-icon">
                    <Icon name="wrench-clock" size={22} />
                </span>
                <span>
                    <strong>{notification.title}</strong>
                    {notification.body}
                </span>
            </button>
            <button aria-label="Dismiss notification" onClick={dismissNotification}>
                <Icon name="close" />
            </button>
        </div>
    );
};

export default NotificationBanner;
