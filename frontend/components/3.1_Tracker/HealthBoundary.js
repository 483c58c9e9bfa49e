/** Wraps whatever renders health values, and rethrows its errors without their messages. */
import { ErrorBoundary } from 'react-error-boundary';
import redactError from '../../helper/health/redactError.js';

function throwRedactedError({ error }) {
    throw redactError(error);
}

export default function HealthBoundary({ children }) {
    return <ErrorBoundary fallbackRender={throwRedactedError}>{children}</ErrorBoundary>;
}
