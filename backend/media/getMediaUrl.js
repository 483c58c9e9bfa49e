/** Resolves a media id to the URL that serves it. */
import { getService } from '../services/registry.js';

export default function getMediaUrl(id) {
    return getService('mediaStore').getUrl(id);
}
