/** Discards a month that is still unreadable, so that it can take entries again. */
import { readMonth, writeMonth } from './storage/monthStorage.js';
import runHealthWrite from './storage/runHealthWrite.js';

export default function resetMonth(userId, month) {
    return runHealthWrite(async () => {
        const { isReadable } = await readMonth(userId, month);
        if (!isReadable) {
            await writeMonth(userId, month, []);
        }
    });
}
