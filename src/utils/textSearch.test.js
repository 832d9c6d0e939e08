import fc from 'fast-check';
import { buildSearchText, matchesSearchTerms, parseSearchQuery } from './textSearch';

function isMatch(query, ...fields) {
    return matchesSearchTerms(buildSearchText(fields), parseSearchQuery(query));
}

test.each([
    ['alamo', 'Álamos'],
    ['ÁLAMO', 'alamos'],
    ['alamo', 'A\u0301lamos'],
    ['strasse', 'Straße'],
    ['lozysko', 'Łożysko'],
    ['насос', 'Насос охлаждения'],
    ['轴承', '深沟球轴承'],
    ['６２０５', '6205-2RS'],
    ['62052rs', '6205-2RS'],
    ['6205-2rs', '62052RS'],
    ['205-2rs', '6205-2RS'],
    ['2rs 6205', '6205-2RS'],
    ['25x52', '25 × 52 × 15 mm'],
    ['v-belt', 'V belt'],
    ['operator’s', "Operator's panel"],
    ['ring', 'Bearing'],
    ['(seal', 'Seal'],
])('"%s" matches "%s"', (query, text) => {
    expect(isMatch(query, text)).toBe(true);
});

test.each([
    ['6205', '6206-2RS'],
    ['6205', '6206-205'],
    ['seal', 'Grease all'],
    ['pump seal', 'Pump bearing'],
    ['b.*g', 'Bearing'],
])('"%s" does not match "%s"', (query, text) => {
    expect(isMatch(query, text)).toBe(false);
});

test('a term does not span two fields', () => {
    expect(isMatch('1025', 'WO-10', '25 mm valve')).toBe(false);
});

test('a missing field is skipped', () => {
    expect(isMatch('pump', undefined, 'Pump')).toBe(true);
});

test('agrees with the rule written as a regular expression', () => {
    const unit = fc.constantFrom(...'ab1 -');
    const property = fc.property(
        fc.string({ unit, maxLength: 6 }),
        fc.string({ unit, maxLength: 20, size: 'max' }),
        (query, field) => {
            const expected = parseSearchQuery(query).every(({ text, words }) =>
                new RegExp(` ${[...text].join(' ?')}|${words.join(' ?')}`).test(
                    buildSearchText([field])
                )
            );
            return isMatch(query, field) === expected;
        }
    );
    fc.assert(property, { seed: 20270108, numRuns: 2000 });
});
