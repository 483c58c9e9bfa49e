/** The top of the Streak screen: the challenge's ring and outcome, or an invitation to start. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import ChallengeCompleted from './ChallengeCompleted.js';
import ChallengeFailed from './ChallengeFailed.js';
import ChallengeInvitation from './ChallengeInvitation.js';
import ChallengeRing from './ChallengeRing.js';
import StartChallengeSheet from './StartChallengeSheet.js';

export default function ChallengeSection({ challenge }) {
    const [isChoosing, setIsChoosing] = useState(false);
    const chooseLength = () => setIsChoosing(true);

    return (
        <>
            {challenge ? (
                <View style={styles.challenge}>
                    <ChallengeRing key={challenge.id} challenge={challenge} />
                    {challenge.state === 'failed' && (
                        <ChallengeFailed challenge={challenge} onChooseLength={chooseLength} />
                    )}
                    {challenge.state === 'completed' && (
                        <ChallengeCompleted challenge={challenge} onChooseLength={chooseLength} />
                    )}
                </View>
            ) : (
                <ChallengeInvitation onChooseLength={chooseLength} />
            )}
            {isChoosing && <StartChallengeSheet onClose={() => setIsChoosing(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    challenge: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: 12 },
});
