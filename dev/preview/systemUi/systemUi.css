.status-bar,
.home-indicator,
.launcher,
.notification-banner {
    position: fixed;
    /* react-native-web's Modal uses 9999. */
    z-index: 10000;
}

/* Black over a light screen, and white over a dark one. */
.status-bar,
.home-indicator {
    backdrop-filter: grayscale(1) invert(1) contrast(100);
    pointer-events: none;
}

.status-bar {
    inset: 0 24px auto;
    height: env(safe-area-inset-top);
    mask:
        url(./statusTime.svg) left center no-repeat,
        url(./statusIcons.svg) right center no-repeat;
}

.home-indicator {
    inset: auto calc(50% - 64px) 7px;
    height: min(5px, env(safe-area-inset-bottom));
    border-radius: 3px;
}

.app-icon {
    display: grid;
    flex: none;
    place-items: center;
    width: 38px;
    aspect-ratio: 1;
    border-radius: 24%;
    background: #4f46e5;
    color: white;
}

.launcher {
    inset: 0;
    display: grid;
    place-items: center;
    background: linear-gradient(160deg, #12324a, #0c111d);
    color: white;
    .app-icon {
        width: 68px;
        margin: 0 auto 8px;
    }
}

.notification-banner {
    inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
    display: flex;
    max-width: 420px;
    margin: auto;
    border-radius: 20px;
    background: var(--surface);
    box-shadow: 0 8px 32px #0006;
    button {
        padding: 14px;
    }
    strong {
        display: block;
    }
}

.notification-content {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 12px;
    text-align: left;
}

.system-dialog {
    width: 320px;
    padding: 20px;
    border: 0;
    border-radius: 24px;
    background: var(--surface);
    color: var(--text);
    &[open] {
        display: flex;
        flex-direction: column;
        gap: 8px;
    }
    &::backdrop {
        background: #0008;
    }
    h2 {
        margin: 0 0 8px;
        font-size: 17px;
        font-weight: 500;
    }
    & > button {
        flex: none;
        min-height: 48px;
        border-radius: 12px;
        background: var(--accent-tint);
        color: var(--accent);
        font-weight: 600;
    }
}

.system-prompt {
    text-align: center;
    & > :first-child {
        align-self: center;
        color: var(--accent);
    }
}
