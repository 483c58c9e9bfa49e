/**
 * Wraps whatever renders health values, and rethrows its errors without their messages, so that
 * neither React's log nor any CrashReporter receives a value.
 */
import { ErrorBoundary } from 'react-error-boundary';
import { summarizeError } from '../../../functions/domain/crashReports.js';

function throwRedactedError({ error }) {
    const { name, frames } = summarizeError(error);
    throw Object.assign(new Error('A health screen failed to render.'), {
        name,
        stack: frames.join('\n'),
    });
}

export default function HealthBoundary({ children }) {
    return <ErrorBoundary fallbackRender={throwRedactedError}>{children}</ErrorBoundary>;
}
