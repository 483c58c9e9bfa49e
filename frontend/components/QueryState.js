/** What a query without content shows: offline, `skeleton`, an error with Retry, or `children`. */
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import describeError from '../helper/describeError.js';
import EmptyState from './EmptyState.js';
import ErrorState from './ErrorState.js';
import RowSkeletons from './RowSkeletons.js';

export default function QueryState({ query, skeleton = <RowSkeletons />, children }) {
    if (query.isPending && query.isPaused) {
        return (
            <EmptyState
                icon={CloudCross}
                title="No connection"
                message="This will load when you're back online."
            />
        );
    }
    if (query.isPending) return skeleton;
    if (query.error)
        return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
    return children;
}
