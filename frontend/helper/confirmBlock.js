/** Asks, then blocks a member. Returns whether they were blocked. */
import blockMember from '../../backend/blocks/blockMember.js';
import runConfirmedAction from './runConfirmedAction.js';

/** Pass `action` to block someone whose id is unknown, such as a dating card. */
export default function confirmBlock(member, action = () => blockMember(member.id)) {
    const name = member.handle ?? member.name;
    return runConfirmedAction({
        title: `Block ${name}?`,
        message:
            "You won't see each other anywhere on Liftfolk, and any follows, tags or match between you are removed. They won't be told.",
        confirmLabel: 'Block',
        action,
        successMessage: `Blocked ${name}.`,
    });
}
