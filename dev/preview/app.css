/* Makes the browser lay out and paint the app as a phone does. */

* {
    scrollbar-width: none;
}

#root :is(input, textarea) {
    outline: none;
}

/* A multiline field grows with its text. */
#root textarea {
    field-sizing: content;
}

/* The arrow of an Android dropdown. */
#root select {
    appearance: none;
    background: url(./dropdownArrow.svg) right center no-repeat;
    padding-left: 4px;
}

/* A covered screen keeps its size. Under `display: none`, FlashList measures every row as empty
   and mounts hundreds of them. */
#root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
    opacity: 0;
}

/* Pickers and React Navigation use the system font, which differs between desktops. */
#root select,
[style*='font-family: system-ui'] {
    font-family: Roboto, sans-serif !important;
}
