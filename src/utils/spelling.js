const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz');

/** Returns the strings within one deletion, transposition, substitution or insertion of `word`. */
export function listSpellingVariants(word) {
    const variants = [];
    for (let index = 0; index < word.length; index += 1) {
        const prefix = word.slice(0, index);
        const suffix = word.slice(index + 1);
        variants.push(prefix + suffix, prefix + suffix.charAt(0) + word[index] + suffix.slice(1));
        for (const letter of LETTERS) {
            variants.push(prefix + letter + suffix, prefix + letter + word[index] + suffix);
        }
    }
    return variants;
}
