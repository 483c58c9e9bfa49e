/**
 * Tracks a browser context's Firestore listeners, and returns a function that removes them. The
 * emulator keeps a closed page's listeners and reruns their queries inside every later commit.
 */
import applyTargetChanges from './applyTargetChanges.js';

function recordMessages(channels, request) {
    const url = new URL(request.url());
    const body = new URLSearchParams(request.postData() ?? '');
    const sessionId = url.searchParams.get('SID');
    if (!sessionId || !body.has('ofs')) return;

    const targetIds = channels.get(sessionId)?.targetIds ?? new Set();
    applyTargetChanges(targetIds, request);
    const nextOffset = Number(body.get('ofs')) + Number(body.get('count'));
    channels.set(sessionId, { url, nextOffset, targetIds });
}

/** Sends the channel's next request, as the SDK does when a page unsubscribes. */
async function removeTargets({ url, nextOffset, targetIds }) {
    if (targetIds.size === 0) return;
    const database = url.searchParams.get('database');
    const body = new URLSearchParams({ count: targetIds.size, ofs: nextOffset });
    [...targetIds].forEach((removeTarget, index) => {
        body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
    });
    url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
    await fetch(url, { method: 'POST', body });
}

export default function trackListenTargets(context) {
    const channels = new Map();
    context.on('request', (request) => {
        if (request.url().includes('Firestore/Listen')) recordMessages(channels, request);
    });
    return () => Promise.all([...channels.values()].map(removeTargets));
}
