/** Loads a card for a report. Turning dating off or blocking the reporter does not prevent one. */
import { getFirstName } from '../../domain/dating.js';
import { loadDater, loadDaterByToken } from './daters.js';

export default async function loadReportedCard(token, { viewer }) {
    const dater = await loadDaterByToken(token, await loadDater(viewer.id));
    if (!dater) return null;
    return {
        userId: dater.id,
        text: [getFirstName(dater.name), dater.bio].filter(Boolean).join('\n'),
        media: dater.photos.map((photo) => ({ ...photo, kind: 'image' })),
    };
}
