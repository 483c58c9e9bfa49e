/** Sends a new code, once the previous one has had time to arrive. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import sendCode from '../../../backend/auth/sendCode.js';
import { SECOND_MS } from '../../../functions/domain/time.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import useNow from '../../hooks/useNow.js';
import { sizes } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

const COOLDOWN_SEC = 30;

export default function ResendButton({ address, purpose }) {
    const [sentAt, setSentAt] = useState(Date.now);
    const elapsedSec = Math.max(0, Math.round((useNow(SECOND_MS) - sentAt) / SECOND_MS));
    const resending = useMutation({
        mutationFn: () => sendCode({ address, purpose }),
        onSuccess() {
            setSentAt(Date.now());
            showToast('New code sent.');
        },
        onError: showError,
    });

    if (elapsedSec < COOLDOWN_SEC) {
        return (
            <View style={styles.countdown}>
                <AppText variant="secondary">Resend code in {COOLDOWN_SEC - elapsedSec} s</AppText>
            </View>
        );
    }
    return (
        <Button
            label="Resend code"
            variant="plain"
            isLoading={resending.isPending}
            onPress={() => resending.mutate()}
        />
    );
}

const styles = StyleSheet.create({
    countdown: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
