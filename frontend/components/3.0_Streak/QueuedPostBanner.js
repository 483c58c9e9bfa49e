/** Says that today's post is still in the outbox, or why it failed. */
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import retryWrite from '../../../backend/outbox/retryWrite.js';
import Banner from '../Banner.js';

export default function QueuedPostBanner({ entry }) {
    const { type } = entry.payload;
    if (entry.state !== 'failed') {
        return (
            <Banner
                icon={Clock}
                message={`Your ${type} is pending. Today counts once it uploads.`}
            />
        );
    }
    return (
        <Banner
            variant="danger"
            message={`Your ${type} wasn't published. ${entry.errorMessage}`}
            actionLabel="Retry"
            onAction={() => retryWrite(entry)}
        />
    );
}
