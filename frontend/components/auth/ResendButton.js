/** Sends a new code, once the previous one has had time to arrive. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import sendCode from '../../../backend/auth/sendCode.js';
import { SECOND_MS } from '../../../functions/domain/time.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import useNow from '../../hooks/useNow.js';
import Button from '../Button.js';

const COOLDOWN_SEC = 30;

export default function ResendButton({ address, purpose }) {
    const [sentAt, setSentAt] = useState(Date.now);
    const elapsedSec = Math.max(0, Math.round((useNow(SECOND_MS) - sentAt) / SECOND_MS));
    const isCoolingDown = elapsedSec < COOLDOWN_SEC;
    const resending = useMutation({
        mutationFn: () => sendCode({ address, purpose }),
        onSuccess() {
            setSentAt(Date.now());
            showToast('New code sent');
        },
        onError: showError,
    });
    return (
        <Button
            label={isCoolingDown ? `Resend code in ${COOLDOWN_SEC - elapsedSec} s` : 'Resend code'}
            variant="plain"
            disabled={isCoolingDown}
            isLoading={resending.isPending}
            onPress={() => resending.mutate()}
        />
    );
}
