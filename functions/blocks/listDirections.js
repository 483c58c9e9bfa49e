/** Lists a block's two member ids in both orders, because its effects apply both ways. */
export default function listDirections({ blockerId, blockedId }) {
    return [
        [blockerId, blockedId],
        [blockedId, blockerId],
    ];
}
