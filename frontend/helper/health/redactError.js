/** Returns a copy of `error` with its code locations and without its message, which may hold a value. */
const REDACTED_MESSAGE = 'A health screen failed to render (message redacted).';

export default function redactError(error) {
    const redacted = new Error(REDACTED_MESSAGE);
    if (error instanceof Error) {
        const header = String(error);
        const { stack = '' } = error;
        const frames = stack
            .replace(header, '')
            .split('\n')
            .filter((line) => /:\d+:\d+\)?$/.test(line));
        redacted.name = error.name;
        redacted.stack = [String(redacted), ...frames].join('\n');
    }
    return redacted;
}
