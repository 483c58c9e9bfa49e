/** Names the day that a challenge missed and offers a restart. */
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import startChallenge from '../../../backend/streaks/startChallenge.js';
import { getFirstUnmetDate } from '../../../functions/domain/challenges.js';
import showError from '../../helper/showError.js';
import useQueuedPost from '../../hooks/useQueuedPost.js';
import { spacing } from '../../theme.js';
import Banner from '../Banner.js';
import Button from '../Button.js';
import OutcomeText from './OutcomeText.js';

export default function ChallengeFailed({ challenge, onChooseLength }) {
    const missedDate = getFirstUnmetDate(challenge);
    const queuedPost = useQueuedPost(missedDate);
    const restart = useMutation({ mutationFn: startChallenge, onError: showError });

    return (
        <>
            <OutcomeText
                title="Challenge failed"
                message={`Nothing was posted on ${dayjs(missedDate).format('dddd D MMMM')}.`}
            />
            {queuedPost && (
                <Banner
                    variant="warning"
                    message="Your post from that day hasn't uploaded yet. If it arrives within 48 hours of posting, and you don't restart, the day counts."
                />
            )}
            <View style={styles.actions}>
                <Button
                    label="Restart challenge"
                    isLoading={restart.isPending}
                    style={styles.action}
                    onPress={() => restart.mutate(challenge.lengthDays)}
                />
                <Button
                    label="Change length"
                    variant="tinted"
                    style={styles.action}
                    onPress={onChooseLength}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    action: { flexGrow: 1, flexBasis: 160 },
});
