/** Prints the result of a check, and sets exit code 1 when `violations` is not empty. */
export function reportViolations(checkName, violations) {
    if (violations.length === 0) {
        console.log(`${checkName}: passed`);
        return;
    }
    for (const violation of violations) {
        // Xcode lists a line that starts with "error:" in its issue navigator.
        console.error(`error: ${checkName}: ${violation}`);
    }
    process.exitCode = 1;
}
