/** Conventions that every stored document follows, on the server and in the app. */
export const FORMAT_VERSION = 1;
export const ID_PATTERN = /^(?!__)[\w-]{1,128}$/;
/** Firestore's limit for one `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;

/** Builds the id of a document that links two others, such as a like or a follow. */
export function joinIds(...ids) {
    return ids.join('_');
}

/** Converts a Firestore snapshot to JSON-safe data with timestamps in ms, or null if missing. */
export function toRecord(snapshot) {
    const data = snapshot.data();
    if (!data) return null;
    const fields = Object.entries(data).map(([key, value]) => [key, value?.toMillis?.() ?? value]);
    return { ...Object.fromEntries(fields), id: snapshot.id };
}
