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
        const deletion = prefix + suffix;
        const transposition = prefix + suffix.charAt(0) + word[index] + suffix.slice(1);
        variants.push(deletion, transposition);
        for (const letter of LETTERS) {
            if (isPossiblePrefix(prefix + letter)) {
                const substitution = prefix + letter + suffix;
                const insertion = prefix + letter + word[index] + suffix;
                variants.push(substitution, insertion);
            }
        }
        if (!isPossiblePrefix(prefix + word[index])) {
            break;
        }
    }
    return variants;
}
