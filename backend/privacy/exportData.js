/** Downloads everything that the server holds about the member, and saves it as one JSON file. */
import collectExport from '../../functions/domain/collectExport.js';
import { FORMAT_VERSION } from '../../functions/domain/records.js';
import callAction from '../firebase/callAction.js';
import exportFiles from './exportFiles.js';

const fetchPage = (cursor) => callAction('privacy', 'exportData', { cursor });

export default async function exportData(onProgress) {
    const sections = await collectExport(fetchPage, onProgress);
    const data = { v: FORMAT_VERSION, exportedAt: new Date().toISOString(), ...sections };
    await exportFiles.save(JSON.stringify(data, null, 2));
}
