/**
 * Android can end the app while its camera or gallery is open. This saves what was picked
 * meanwhile as a draft, and resolves with that draft or null.
 */
import { getPendingResultAsync } from 'expo-image-picker';
import toPickedAsset from '../media/toPickedAsset.js';
import createDraft from './createDraft.js';

export default async function recoverPickedMedia(userId) {
    const result = await getPendingResultAsync();
    if (!result?.assets) return null;
    const assets = result.assets.map((picked) => toPickedAsset(picked));
    return createDraft(userId, assets);
}
