/** AsyncStorage in memory, with each call subject to the injected faults. */
import { runStep } from './faults.js';

export const storedValues = new Map();

export default {
    getAllKeys: () => runStep('read', () => [...storedValues.keys()]),
    getItem: (key) => runStep('read', () => storedValues.get(key) ?? null),
    setItem: (key, value) => runStep('write', () => void storedValues.set(key, value)),
    removeItem: (key) => runStep('remove', () => void storedValues.delete(key)),
};
