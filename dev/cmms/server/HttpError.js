/** An error that the server sends as `status` with the body `{ code, message }`. */
export class HttpError extends Error {
    constructor(status, code, message) {
        super(message);
        this.name = 'HttpError';
        this.status = status;
        this.code = code;
    }
}
