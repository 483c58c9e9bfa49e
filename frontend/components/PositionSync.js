/** Keeps a discoverable member's stored position current while the app is open. It never prompts. */
import useSession from '../hooks/useSession.js';
import useSharedPosition from '../hooks/useSharedPosition.js';

export default function PositionSync() {
    const isDiscoverable = Boolean(useSession().user?.discoverable);
    useSharedPosition({ isEnabled: isDiscoverable, isShared: isDiscoverable, canPrompt: false });
    return null;
}
