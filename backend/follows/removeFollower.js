/** Removes a follower, or declines their request. */
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';

export default async function removeFollower(userId) {
    await callAction('follows', 'removeFollower', { userId });
    await queryClient.invalidateQueries({ queryKey: ['connections'] });
}
