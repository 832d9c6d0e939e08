import { render, screen } from '@testing-library/react-native';

import AppText from './AppText';

jest.unmock('../../utils/lineBreaks');

test('joins the parts of a code so that it cannot wrap', () => {
    render(<AppText>P-101</AppText>);

    expect(screen.getByText('P-\u2060101')).toBeOnTheScreen();
});

test('keeps the characters of selectable text', () => {
    render(<AppText selectable>P-101</AppText>);

    expect(screen.getByText('P-101')).toBeOnTheScreen();
});
