/** Congratulates the member, with a celebration the first time that they see it. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import claimCelebration from '../../../backend/streaks/claimCelebration.js';
import showError from '../../helper/showError.js';
import useSession from '../../hooks/useSession.js';
import Button from '../Button.js';
import CelebrationSheet from './CelebrationSheet.js';
import OutcomeText from './OutcomeText.js';

export default function ChallengeCompleted({ challenge, onChooseLength }) {
    const { userId } = useSession();
    const [isCelebrating, setIsCelebrating] = useState(false);
    useFocusEffect(
        useCallback(() => {
            claimCelebration(userId, challenge.id).then(setIsCelebrating, showError);
        }, [userId, challenge.id]),
    );

    return (
        <>
            <OutcomeText
                title="Challenge completed"
                message={`You showed up ${challenge.lengthDays} days in a row.`}
            />
            <Button
                isWide
                label="Start a new challenge"
                variant="tinted"
                onPress={onChooseLength}
            />
            {isCelebrating && (
                <CelebrationSheet challenge={challenge} onClose={() => setIsCelebrating(false)} />
            )}
        </>
    );
}
