import { MAX_COMMENT_LENGTH } from '@shiftwrench/functions/shared/limits';
import { splitCommentText } from './commentText';

test('blank text gives no comment', () => {
    expect(splitCommentText(' \n')).toEqual([]);
});

test('text within the limit is trimmed and keeps its line breaks', () => {
    expect(splitCommentText(' Oil leak\nat the seal \n')).toEqual(['Oil leak\nat the seal']);
});

test('overlong text splits between words', () => {
    const longWord = 'x'.repeat(MAX_COMMENT_LENGTH - 3);

    expect(splitCommentText(`${longWord} bearing`)).toEqual([longWord, 'bearing']);
});

test('text without whitespace splits at the limit', () => {
    const longWord = 'x'.repeat(MAX_COMMENT_LENGTH);

    expect(splitCommentText(`${longWord}y`)).toEqual([longWord, 'y']);
});

test('a surrogate pair at the limit stays whole', () => {
    const longWord = 'x'.repeat(MAX_COMMENT_LENGTH - 1);

    expect(splitCommentText(`${longWord}🔧`)).toEqual([longWord, '🔧']);
});
