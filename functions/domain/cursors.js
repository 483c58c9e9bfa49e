/** JSON-safe page cursors that keep a timestamp's full precision. */

/** Returns the cursor after the last of `snapshots`, or null if the page was not full. */
export function getNextCursor(snapshots, orderField, pageSize) {
    if (snapshots.length < pageSize) return null;
    const last = snapshots.at(-1);
    return encodeCursor(last.get(orderField), last.id);
}

export function encodeCursor(value, id) {
    if (typeof value !== 'object') return { value, id };
    return { value: { seconds: value.seconds, nanoseconds: value.nanoseconds }, id };
}

/** Returns the arguments of `startAfter`. `Timestamp` is the calling SDK's class. */
export function decodeCursor({ value, id }, Timestamp) {
    if (typeof value !== 'object') return [value, id];
    return [new Timestamp(value.seconds, value.nanoseconds), id];
}
