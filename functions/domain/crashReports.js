/**
 * What a crash report may hold: code identifiers and positions only.
 * An error's message is left out, because it can quote a chat, a location or a health value.
 */
import * as z from 'zod';

const MAX_FRAMES = 30;
// The function name, then "file:line:column", of a V8, Hermes, Firefox or Safari stack line.
const FUNCTION_PATTERN = /^\s*(?:at (?:async |new )?)?([\w$.<>]{1,100})(?: \(|@)/;
const POSITION_PATTERN = /([\w.-]{1,100}\.(?:js|bundle|jsbundle|hbc))(?:[?/]\S*)?(:\d+:\d+)\)?$/;

const identifierSchema = z.string().regex(/^[A-Za-z][A-Za-z_/-]{0,59}$/);
const frameSchema = z.string().regex(/^[\w$.<>]{1,100}@[\w.-]{1,110}:\d{1,9}:\d{1,9}$/);

export const crashReportSchema = z.object({
    name: identifierSchema,
    code: identifierSchema.nullable(),
    frames: z.array(frameSchema).max(MAX_FRAMES),
    source: z.enum(['render', 'uncaught', 'unhandledRejection']),
    screen: identifierSchema.nullable(),
    platform: z.enum(['ios', 'android', 'web']),
    appVersion: z.string().regex(/^[\w.-]{1,20}$/),
});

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
        name: identifierSchema.catch('Error').parse(error.name),
        code: identifierSchema.nullable().catch(null).parse(error.code),
        frames: stackLines.flatMap(parseFrame).slice(0, MAX_FRAMES),
    };
}
