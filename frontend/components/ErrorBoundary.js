/** Replaces children that throw while rendering with an error state, and calls `onError`. */
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import ErrorState from './ErrorState.js';

function renderFallback({ resetErrorBoundary }) {
    return (
        <ErrorState message="Something went wrong on this screen." onRetry={resetErrorBoundary} />
    );
}

export default function ErrorBoundary(boundaryProps) {
    return <ReactErrorBoundary fallbackRender={renderFallback} {...boundaryProps} />;
}
