// Page actions that several scenario files use.

/** Covered screens stay in the DOM, and the last match belongs to the top one. */
export function pressButton(page, name, clickOptions) {
    return page.getByRole('button', { name, exact: true }).last().click(clickOptions);
}

export function pressControl(page, name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).last().click();
}

export function scrollToHeading(page, name) {
    return page.getByRole('heading', { name }).evaluate((heading) => {
        heading.style.scrollMarginTop = '16px';
        heading.scrollIntoView();
    });
}
