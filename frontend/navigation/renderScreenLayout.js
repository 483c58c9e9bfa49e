/** Gives each screen its own error boundary, so that a crash leaves the others usable. */
import recordCrash from '../../backend/crashes/recordCrash.js';
import ErrorBoundary from '../components/ErrorBoundary.js';

export default function renderScreenLayout({ route, children }) {
    const reportError = (error) => recordCrash(error, { source: 'render', screen: route.name });
    return <ErrorBoundary onError={reportError}>{children}</ErrorBoundary>;
}
