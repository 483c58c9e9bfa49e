/** Gives each screen its own error boundary, so that a crash leaves the others usable. */
import ErrorBoundary from '../components/ErrorBoundary.js';

export default function renderScreenLayout({ children }) {
    return <ErrorBoundary>{children}</ErrorBoundary>;
}
