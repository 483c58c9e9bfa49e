/** Returns a day's calories in, out and their difference. A missing side makes `balance` null. */
import { getValue, listMissingMetrics } from './dailyValues.js';

export default function getCalorieBalance(days, date) {
    const kcalIn = getValue(days, date, 'kcalIn');
    const kcalOut = getValue(days, date, 'kcalOut');
    const missingMetrics = listMissingMetrics(days, date, ['kcalIn', 'kcalOut']);
    return {
        kcalIn,
        kcalOut,
        missingMetrics,
        balance: missingMetrics.length > 0 ? null : kcalIn - kcalOut,
    };
}
