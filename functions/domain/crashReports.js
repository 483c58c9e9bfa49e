/**
 * What a crash report may hold: code identifiers and positions only.
 * An error's message is left out, because it can quote a chat, a location or a health value.
 */
export const IDENTIFIER_PATTERN = /^[A-Za-z][A-Za-z_/-]{0,59}$/;

export const MAX_FRAMES = 30;
// The function name, then "file:line:column", of a V8, Hermes, Firefox or Safari stack line.
const FUNCTION_PATTERN = /^\s*(?:at (?:async |new )?)?([\w$.<>]{1,100})(?: \(|@)/;
const POSITION_PATTERN = /([\w.-]{1,100}\.(?:js|bundle|jsbundle|hbc))(?:[?/]\S*)?(:\d+:\d+)\)?$/;

const isIdentifier = (value) => typeof value === 'string' && IDENTIFIER_PATTERN.test(value);

function parseFrame(line) {
    const position = line.match(POSITION_PATTERN);
    if (!position) return [];
    const functionName = line.match(FUNCTION_PATTERN)?.[1] ?? 'anonymous';
    return [`${functionName}@${position[1]}${position[2]}`];
}

/** Reduces any thrown value to `{ name, code, frames }`. */
export function summarizeError(error) {
    if (!(error instanceof Error)) return { name: 'NonError', code: null, frames: [] };
    const stackLines = (error.stack ?? '').replace(`: ${error.message}`, '').split('\n');
    return {
        name: isIdentifier(error.name) ? error.name : 'Error',
        code: isIdentifier(error.code) ? error.code : null,
        frames: stackLines.flatMap(parseFrame).slice(0, MAX_FRAMES),
    };
}
