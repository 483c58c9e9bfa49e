/** Blocks members and reads the social lists, as the app does. */
import waitUntil from './waitUntil.js';

/** Resolves with the ids on the first page of a list action. */
export async function listIds(member, area, action, input) {
    const { items } = await member.call(area, action, input);
    return items.map((item) => item.id);
}

/** Once this resolves the pair is hidden and their follows are gone. Triggers do the rest. */
export function blockMember(blocker, blocked) {
    return blocker.call('blocks', 'blockMember', { userId: blocked.id });
}

export async function unblockAll(blocker) {
    for (const rowId of await listIds(blocker, 'blocks', 'listBlockedMembers')) {
        await blocker.call('blocks', 'unblockMember', { rowId });
    }
}

/** Resolves with the member's Activity once it has exactly `rowCount` rows. */
export function waitForActivity(member, rowCount) {
    return waitUntil(
        async () => {
            const { items } = await member.call('activity', 'listActivity');
            return items.length === rowCount && items;
        },
        { description: `${member.handle} has ${rowCount} Activity rows` },
    );
}
