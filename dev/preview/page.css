@import './fonts.css';

:root {
    color-scheme: light dark;
    --canvas: light-dark(#eef0f4, #0c111d);
    --surface: light-dark(#ffffff, #1b212e);
    --fill: light-dark(#f2f4f7, #2a303c);
    --border: light-dark(#e4e7ec, #333a48);
    --text: light-dark(#101828, #f5f5f6);
    --secondary-text: light-dark(#475467, #b9bec8);
    --accent: light-dark(#4f46e5, #a5b4fc);
    --accent-tint: light-dark(#eef2ff, #2b2e5c);
    --danger: light-dark(#b42318, #fda29b);
}

/* In a layer, these defaults lose to every style of the app. */
@layer defaults {
    * {
        box-sizing: border-box;
    }

    button {
        padding: 0;
        border: 0;
        background: none;
        color: inherit;
        font: inherit;
        cursor: pointer;
    }
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

body {
    background: var(--canvas);
    color: var(--text);
    font:
        14px/1.35 Roboto,
        sans-serif;
}

#root {
    display: flex;
}
