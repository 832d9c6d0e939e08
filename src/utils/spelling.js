const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz');

/**
 * Returns the strings within one deletion, transposition, substitution or insertion of `word`. It
 * omits those whose part up to the edit fails `isPossiblePrefix`.
 */
export function listSpellingVariants(word, isPossiblePrefix) {
    const variants = [];
    for (let index = 0; index < word.length; index += 1) {
        const prefix = word.slice(0, index);
        const suffix = word.slice(index + 1);
        variants.push(prefix + suffix, prefix + suffix.charAt(0) + word[index] + suffix.slice(1));
        for (const letter of LETTERS) {
            if (isPossiblePrefix(prefix + letter)) {
                variants.push(prefix + letter + suffix, prefix + letter + word[index] + suffix);
            }
        }
        if (!isPossiblePrefix(prefix + word[index])) {
            break;
        }
    }
    return variants;
}
