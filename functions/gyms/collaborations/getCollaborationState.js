/** Returns a collaboration as one party sees it: none, sent, received or accepted. */
export default function getCollaborationState(collaboration, userId) {
    if (!collaboration) return 'none';
    if (collaboration.status === 'accepted') return 'accepted';
    return collaboration.senderId === userId ? 'sent' : 'received';
}
