/**
 * Returns the stored block behind a trigger event, or null once it is lifted. An event can arrive
 * after an unblock, and must not delete what the pair has shared since.
 */
import loadRecord from '../runtime/loadRecord.js';

export default async function loadCurrentBlock({ id, after }) {
    return after && loadRecord('blocks', id);
}
