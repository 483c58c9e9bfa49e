/** Asks, then unmatches a member. Returns whether the match was ended. */
import unmatchMember from '../../../backend/dating/unmatchMember.js';
import { getFirstName } from '../../../functions/domain/dating.js';
import { isolateText } from '../joinLabels.js';
import runConfirmedAction from '../runConfirmedAction.js';

export default function confirmUnmatch(member) {
    const name = isolateText(getFirstName(member.name));
    return runConfirmedAction({
        title: `Unmatch ${name}?`,
        message: "This match's chat is removed for both of you, and you can't match again.",
        confirmLabel: 'Unmatch',
        action: () => unmatchMember(member.id),
        successMessage: `Unmatched ${name}.`,
    });
}
