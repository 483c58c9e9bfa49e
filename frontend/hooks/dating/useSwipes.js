/** Sends swipes in order without waiting for them. A card whose swipe fails is not swiped. */
import { useMutation, useMutationState } from '@tanstack/react-query';
import { partition } from 'es-toolkit/array';
import swipeCard from '../../../backend/dating/swipeCard.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import showError from '../../helper/showError.js';

const MUTATION_KEY = ['swipe'];

export default function useSwipes() {
    const { mutate } = useMutation({
        mutationKey: MUTATION_KEY,
        mutationFn: ({ cardId, action }) => swipeCard(cardId, action),
        scope: { id: 'swipe' },
        // Swipes must outlive the cached batches that still contain their cards.
        gcTime: DAY_MS,
        onError: showError,
    });
    const swipes = useMutationState({
        filters: { mutationKey: MUTATION_KEY },
        select: ({ state }) => ({ cardId: state.variables?.cardId, status: state.status }),
    });
    const [failedSwipes, sentSwipes] = partition(swipes, ({ status }) => status === 'error');

    return {
        sendSwipe: (cardId, action) => mutate({ cardId, action }),
        swipedIds: new Set(sentSwipes.map(({ cardId }) => cardId)),
        failureCount: failedSwipes.length,
    };
}
