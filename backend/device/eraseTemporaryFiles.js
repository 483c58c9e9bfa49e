/** Empties a phone's cache directory, where pickers, editors, recorders and players leave copies. */
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export default async function eraseTemporaryFiles() {
    if (Platform.OS === 'web') return;
    // The system owns some entries, and refusing one must not leave the others.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
}
