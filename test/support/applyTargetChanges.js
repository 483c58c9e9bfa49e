/** Applies the listeners that a Firestore Listen request adds and removes to the set `targetIds`. */
export default function applyTargetChanges(targetIds, request) {
    for (const [name, value] of new URLSearchParams(request.postData() ?? '')) {
        if (!name.endsWith('__data__')) continue;
        const { addTarget, removeTarget } = JSON.parse(value);
        if (addTarget) targetIds.add(addTarget.targetId);
        else targetIds.delete(removeTarget);
    }
}
