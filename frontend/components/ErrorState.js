/** What a screen shows when its content failed to load. */
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import EmptyState from './EmptyState.js';

export default function ErrorState({ message = 'Something went wrong.', onRetry, style }) {
    return (
        <EmptyState
            icon={Warning2}
            title="That didn't load"
            message={message}
            actionLabel={onRetry && 'Retry'}
            onAction={onRetry}
            style={style}
        />
    );
}
