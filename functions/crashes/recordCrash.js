/** Writes a crash report to the crash sink, without the caller's identity. */
import { crashReportSchema } from '../domain/crashReports.js';
import { HOUR_MS } from '../domain/time.js';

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
