/** Approves a member's follow request. */
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';

export default async function approveFollower(userId) {
    await callAction('follows', 'approveFollower', { userId });
    await queryClient.invalidateQueries({ queryKey: ['connections'] });
}
