/** Adds `volumeMl` to the water shown for `date`, whether that total is synced or manual. */
import updateManualValue from './storage/updateManualValue.js';

export default function addWater(userId, { date, volumeMl }) {
    return updateManualValue(
        userId,
        { date, metric: 'waterMl' },
        (totalMl) => (totalMl ?? 0) + volumeMl,
    );
}
