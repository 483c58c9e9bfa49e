/** The unswiped cards around `position`. The next batch and its photos load ahead of the member. */
import { useIsFocused } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import getCardsQuery from '../../../backend/dating/getCardsQuery.js';
import getMediaUrl from '../../../backend/media/getMediaUrl.js';
import usePagedList from '../usePagedList.js';
import useSwipes from './useSwipes.js';

const MIN_LOADED_CARDS = 8;
const PREFETCHED_CARD_COUNT = 5;

/** Prefetches every photo of the top card, and the first photo of the cards after it. */
function usePhotoPrefetch(cards) {
    const prefetchedIds = useRef(new Set());
    useEffect(() => {
        const photos = cards
            .slice(0, PREFETCHED_CARD_COUNT)
            .flatMap((card, index) => (index === 0 ? card.photos : card.photos[0]));
        for (const { id } of photos) {
            if (!prefetchedIds.current.has(id)) Image.prefetch(getMediaUrl(id));
            prefetchedIds.current.add(id);
        }
    }, [cards]);
}

/** Keeps the top card first, so that a refetch cannot replace it just before a swipe. */
function useStableTopCard(cards) {
    const [topCardId, setTopCardId] = useState();
    const orderedCards = partition(cards, (card) => card.id === topCardId).flat();
    if (orderedCards[0]?.id !== topCardId) setTopCardId(orderedCards[0]?.id);
    return orderedCards;
}

export default function useSwipeDeck(position) {
    const list = usePagedList({ ...getCardsQuery(position), enabled: useIsFocused() });
    const { sendSwipe, swipedIds, failureCount } = useSwipes();
    const cards = useStableTopCard(list.items.filter((card) => !swipedIds.has(card.id)));
    usePhotoPrefetch(cards);

    const { hasNextPage, error, loadMore } = list;
    const needsMoreCards = cards.length < MIN_LOADED_CARDS && hasNextPage && !error;
    useEffect(() => {
        if (needsMoreCards) loadMore();
    }, [needsMoreCards, loadMore]);

    return {
        ...list,
        cards,
        isPending: list.isPending || list.isRefreshing || needsMoreCards,
        sendSwipe,
        failureCount,
    };
}
