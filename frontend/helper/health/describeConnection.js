/** What the member reads about each state of the health-store connection. */
export default function describeConnection(connection, sourceName) {
    const textByConnection = {
        off: { status: `Sync from ${sourceName}.`, actionLabel: 'Connect health' },
        connected: { status: `Syncing from ${sourceName}.`, actionLabel: null },
        denied: {
            status: 'Health access is off. You can still add entries by hand.',
            actionLabel: 'Reconnect',
        },
        empty: {
            status: `Nothing came from ${sourceName}. Access may be off.`,
            actionLabel: 'Reconnect',
        },
        unavailable: {
            status: 'No health app was found on this device. You can still add entries by hand.',
            actionLabel: 'Reconnect',
        },
        failed: { status: `The last sync with ${sourceName} failed.`, actionLabel: 'Reconnect' },
    };
    return textByConnection[connection];
}
