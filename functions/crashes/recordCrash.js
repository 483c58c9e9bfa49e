/** Writes a crash report to the crash sink, without the caller's identity. */
import * as z from 'zod';
import { IDENTIFIER_PATTERN, MAX_FRAMES } from '../domain/crashReports.js';
import { HOUR_MS } from '../domain/time.js';

const identifierSchema = z.string().regex(IDENTIFIER_PATTERN);
const frameSchema = z.string().regex(/^[\w$.<>]{1,100}@[\w.-]{1,110}:\d{1,9}:\d{1,9}$/);

const crashReportSchema = z.object({
    name: identifierSchema,
    code: identifierSchema.nullable(),
    frames: z.array(frameSchema).max(MAX_FRAMES),
    source: z.enum(['render', 'uncaught', 'unhandledRejection']),
    screen: identifierSchema.nullable(),
    platform: z.enum(['ios', 'android', 'web']),
    appVersion: z.string().regex(/^[\w.-]{1,20}$/),
});

async function recordCrash(report, { services, now }) {
    await services.crashSink.write({ ...report, receivedAt: new Date(now).toISOString() });
}

export default {
    schema: crashReportSchema,
    // The screens before sign-in can crash too.
    access: 'public',
    rateLimit: { limit: 60, windowMs: HOUR_MS },
    handler: recordCrash,
};
