/** Reads cards outward from the viewer until it has a batch or has spent its read budget. */
import { sumBy } from 'es-toolkit/math';
import { isSwipeActive } from '../../domain/dating.js';
import { joinIds, toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import loadRecords from '../../runtime/loadRecords.js';
import { isCandidate, isDealable, toDater } from '../cards/daters.js';

/** Of a call's 200 reads, the rest cover loading the viewer and saving a new position. */
const MAX_READS = 185;
/** The card, the viewer's swipe on it, and its member's profile. */
const MAX_READS_PER_CARD = 3;
const MIN_BATCH_SIZE = 10;
const MAX_CARDS_PER_ROUND = 30;
const MAX_QUERIES_PER_ROUND = 6;

async function readRange({ filterIndex, afterKey }, limit, { cellFilters }) {
    const { field, values } = cellFilters[filterIndex];
    const query = db.collection('datingCards').where(field, 'in', values).orderBy('sortKey');
    const { docs } = await (afterKey ? query.startAfter(afterKey) : query).limit(limit).get();
    const cards = docs.map(toRecord);
    const nextRange = cards.length < limit ? null : { filterIndex, afterKey: cards.at(-1).sortKey };
    return { cards, nextRange };
}

async function loadDealableDaters(cards, viewerDater, context) {
    const getSwipeId = (card) => joinIds(viewerDater.id, card.id);
    const candidates = cards.filter((card) => isCandidate(card, viewerDater, context.now));
    const swipes = await loadRecords('swipes', candidates.map(getSwipeId));
    const unswipedCards = candidates.filter(
        (card) => !isSwipeActive(swipes.get(getSwipeId(card)), context.now),
    );
    const userIds = unswipedCards.map((card) => card.id);
    const profiles = await loadRecords('profiles', userIds);
    const daters = unswipedCards
        .map((card) => toDater(card, profiles.get(card.id)))
        .filter((dater) => isDealable(dater, viewerDater, context));
    return { daters, readCount: candidates.length + unswipedCards.length };
}

/** @param search `{ viewerDater, cellFilters }` */
export default async function scanCards(ranges, search, context) {
    const daters = [];
    const remainingRanges = [...ranges];
    let remainingReads = MAX_READS;

    while (remainingRanges.length > 0 && daters.length < MIN_BATCH_SIZE) {
        const affordableCount = Math.floor(remainingReads / MAX_READS_PER_CARD);
        const cardCount = Math.min(MAX_CARDS_PER_ROUND, affordableCount);
        if (cardCount < MAX_QUERIES_PER_ROUND) break;

        const roundRanges = remainingRanges.splice(0, MAX_QUERIES_PER_ROUND);
        const limit = Math.floor(cardCount / roundRanges.length);
        const pages = await Promise.all(
            roundRanges.map((range) => readRange(range, limit, search)),
        );
        const cards = pages.flatMap((page) => page.cards);
        const dealable = await loadDealableDaters(cards, search.viewerDater, context);

        daters.push(...dealable.daters);
        remainingRanges.unshift(...pages.flatMap((page) => page.nextRange ?? []));
        // A query with no results is billed as one read.
        remainingReads -= sumBy(pages, (page) => Math.max(1, page.cards.length));
        remainingReads -= dealable.readCount;
    }
    return { daters, remainingRanges };
}
