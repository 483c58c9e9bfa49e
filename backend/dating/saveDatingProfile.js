/** Saves the Dating Profile. Each photo is a stored photo reference or a newly prepared photo. */
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';
import uploadPhoto from '../media/uploadPhoto.js';
import { CARDS_QUERY_KEY } from './getCardsQuery.js';

export default async function saveDatingProfile(fields) {
    const photos = await Promise.all(
        fields.photos.map((photo) => (photo.uri ? uploadPhoto(photo) : photo)),
    );
    await callAction('dating', 'saveDatingProfile', { ...fields, photos });
    queryClient.resetQueries({ queryKey: CARDS_QUERY_KEY });
}
