/** Tells the member, once, that a moderator removed something of theirs and why. */
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';
import acknowledgeRemoval from '../../backend/moderation/acknowledgeRemoval.js';
import confirmAction from '../helper/confirmAction.js';
import { describeViolation, getRemovedNoun } from '../helper/moderationText.js';
import useSession from './useSession.js';

export default function useRemovalNotice() {
    const navigation = useNavigation();
    const { removalNotice } = useSession().user;
    const decisionId = removalNotice?.decisionId;

    const showNotice = useEffectEvent(async () => {
        const shouldOpenRules = await confirmAction({
            title: `We removed your ${getRemovedNoun(removalNotice.targetType)}`,
            message: describeViolation(removalNotice.reason),
            confirmLabel: 'Read the rules',
            cancelLabel: 'Close',
        });
        if (shouldOpenRules) navigation.navigate('CommunityRules');
        // After a failure the notice shows again at the next launch.
        await acknowledgeRemoval().catch(noop);
    });

    useEffect(() => {
        if (decisionId) showNotice();
    }, [decisionId]);
}
