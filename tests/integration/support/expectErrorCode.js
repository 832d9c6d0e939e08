export function expectErrorCode(promise, code) {
    return expect(promise).rejects.toMatchObject({ code });
}
