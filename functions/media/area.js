/** Uploaded files and the documents they belong to. */
import discardUploads from './discardUploads.js';

export default { actions: { discardUploads } };
