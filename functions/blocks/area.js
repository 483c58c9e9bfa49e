/** Blocks. Only the server reads or writes them, so that none reveals either member's id. */
import blockMember from './blockMember.js';
import listBlockedMembers from './listBlockedMembers.js';
import removeBlockedTags from './removeBlockedTags.js';
import unblockMember from './unblockMember.js';

export default {
    actions: { blockMember, unblockMember, listBlockedMembers },
    triggers: { blocks: removeBlockedTags },
};
