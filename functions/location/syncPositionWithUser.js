/** Updates or deletes a stored position when its member's discovery setting or status changes. */
import syncPosition from './syncPosition.js';

export default async function syncPositionWithUser({ id, before, after }) {
    if (before?.status !== 'active') return;
    if (after?.status !== 'active' || before.discoverable !== after.discoverable) {
        await syncPosition(id);
    }
}
