/** The top card with the next one beneath it, or the deck's loading, error or empty state. */
import { useRef } from 'react';
import useSwipeDeck from '../../hooks/dating/useSwipeDeck.js';
import useIsOnline from '../../hooks/useIsOnline.js';
import useTabReselect from '../../hooks/useTabReselect.js';
import QueryState from '../QueryState.js';
import CardSkeleton from './CardSkeleton.js';
import DeckFrame from './DeckFrame.js';
import EmptyDeck from './EmptyDeck.js';
import SwipeableCard from './SwipeableCard.js';

const MOUNTED_CARD_COUNT = 2;

export default function SwipeDeck({ position }) {
    const deck = useSwipeDeck(position);
    const isOnline = useIsOnline();
    const topCardRef = useRef(null);
    const [topCard] = deck.cards;
    useTabReselect(deck.refresh);

    if (!topCard) {
        return (
            <DeckFrame>
                <QueryState query={deck} skeleton={<CardSkeleton />}>
                    <EmptyDeck onRefresh={deck.refresh} />
                </QueryState>
            </DeckFrame>
        );
    }

    const swipeTopCard = (action) => topCardRef.current.swipe(action);
    const bottomToTopCards = deck.cards.slice(0, MOUNTED_CARD_COUNT).reverse();

    return (
        <DeckFrame onSwipe={isOnline ? swipeTopCard : null}>
            {bottomToTopCards.map((card) => (
                // failureCount remounts a card whose swipe failed, which returns it to the center.
                <SwipeableCard
                    key={`${card.id}:${deck.failureCount}`}
                    ref={card === topCard ? topCardRef : null}
                    card={card}
                    isTop={card === topCard}
                    canSwipe={isOnline}
                    onSwiped={(action) => deck.sendSwipe(card.id, action)}
                />
            ))}
        </DeckFrame>
    );
}
