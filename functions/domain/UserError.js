/** An expected failure whose message is written for the member and can be shown as is. */
export default class UserError extends Error {
    /**
     * @param code A Cloud Functions error code.
     * @param field The form field that the message belongs to, if any.
     */
    constructor(message, { code = 'failed-precondition', field = null, cause } = {}) {
        super(message, { cause });
        this.name = 'UserError';
        this.code = code;
        this.field = field;
    }
}
