/** Chooses a challenge's length and starts it. Mount it to open it. */
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import startChallenge from '../../../backend/streaks/startChallenge.js';
import { CHALLENGE_LENGTHS } from '../../../functions/domain/challenges.js';
import { addDays } from '../../../functions/domain/time.js';
import describeError from '../../helper/describeError.js';
import useToday from '../../hooks/useToday.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import FormError from '../FormError.js';
import LinkRow from '../LinkRow.js';
import SelectionMark from '../pickers/SelectionMark.js';
import Sheet from '../Sheet.js';

export default function StartChallengeSheet({ onClose }) {
    const today = useToday();
    const [selectedLength, setSelectedLength] = useState(CHALLENGE_LENGTHS[0]);
    const start = useMutation({ mutationFn: startChallenge, onSuccess: onClose });

    return (
        <Sheet isOpen title="Start a challenge" onClose={onClose}>
            <AppText variant="secondary">
                Share a post, reel or story every day, starting today. One missed day ends it.
            </AppText>
            <View role="radiogroup" aria-label="Length" style={styles.lengths}>
                {CHALLENGE_LENGTHS.map((lengthDays) => (
                    <LinkRow
                        key={lengthDays}
                        role="radio"
                        label={`${lengthDays} days`}
                        value={`to ${dayjs(addDays(today, lengthDays - 1)).format('D MMM YYYY')}`}
                        isSelected={lengthDays === selectedLength}
                        right={<SelectionMark isSelected={lengthDays === selectedLength} />}
                        hasChevron={false}
                        onPress={() => setSelectedLength(lengthDays)}
                    />
                ))}
            </View>
            <FormError message={start.error && describeError(start.error)} />
            <Button
                label={`Start ${selectedLength}-day challenge`}
                size="large"
                isLoading={start.isPending}
                onPress={() => start.mutate(selectedLength)}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({ lengths: { gap: 6 } });
