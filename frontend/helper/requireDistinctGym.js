/** Warns if `gym` may duplicate one nearby. Throws a UserError unless its owner chooses to go on. */
import findSimilarGyms from '../../backend/gyms/findSimilarGyms.js';
import { SIMILAR_GYM_RADIUS_M } from '../../functions/domain/isSimilarGym.js';
import UserError from '../../functions/domain/UserError.js';
import confirmAction from './confirmAction.js';
import { isolateText } from './joinLabels.js';

export default async function requireDistinctGym(gym) {
    const [similarGym] = await findSimilarGyms(gym);
    if (!similarGym) return;

    const message = `${isolateText(similarGym.name)} (${isolateText(similarGym.address)}) is already on Liftfolk, within ${SIMILAR_GYM_RADIUS_M} m of this position.`;
    const isConfirmed = await confirmAction({
        title: 'A similar gym is nearby',
        message: `${message} Two pages for one gym would split its members.`,
        confirmLabel: 'Save anyway',
        cancelLabel: 'Go back',
    });
    if (!isConfirmed) throw new UserError(`Not saved. ${message}`);
}
