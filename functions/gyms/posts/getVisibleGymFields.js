/** Returns a post's gym tag and collaborator as the viewer may see them. Costs no read. */
export default function getVisibleGymFields(post, viewer) {
    const { gymId, gymName, collaborator, collaboratorIds = [] } = post;
    const hasGym = Boolean(gymName) && !viewer.blockedIds.has(gymId);
    const hasCollaborator =
        collaboratorIds.includes(collaborator?.id) && !viewer.blockedIds.has(collaborator.id);
    return {
        gymId: hasGym ? gymId : null,
        gymName: hasGym ? gymName : null,
        isHiddenByGym: gymId === viewer.id && Boolean(post.isHiddenByGym),
        collaborator: hasCollaborator ? collaborator : null,
        collaboratorIds: hasCollaborator ? collaboratorIds : [],
    };
}
