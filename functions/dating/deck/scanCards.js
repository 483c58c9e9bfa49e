/** Reads cards outward from the viewer until it has a batch or has spent its read budget. */
import { isSwipeActive } from '../../domain/dating.js';
import listCellFilters from '../../domain/listCellFilters.js';
import { joinIds } from '../../domain/records.js';
import scanCells, { MIN_PAGE_SIZE, MIN_SCAN_READS } from '../../location/scanCells.js';
import { db } from '../../runtime/firebase.js';
import loadRecords from '../../runtime/loadRecords.js';
import { isCandidate, isDealable, toDater } from '../cards/daters.js';

/** Of a call's 200 reads, the rest cover loading the viewer and saving a new position. */
const MAX_READS = 185;

async function loadDealableDaters(candidates, viewerDater, context) {
    const getSwipeId = (card) => joinIds(viewerDater.id, card.id);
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

/** Returns `{ daters, nextCursor }`. Both cursors are those of scanCells. */
export default async function scanCards(cursor, viewerDater, context) {
    const cellFilters = listCellFilters(viewerDater.cell, viewerDater.maxKm);
    const daters = [];
    let nextCursor = cursor;
    let remainingReads = MAX_READS;

    while (nextCursor && daters.length < MIN_PAGE_SIZE && remainingReads >= MIN_SCAN_READS) {
        const scan = await scanCells(db.collection('datingCards'), {
            cellFilters,
            cursor: nextCursor,
            maxReads: remainingReads,
            isIncluded: (card) => isCandidate(card, viewerDater, context.now),
        });
        const dealable = await loadDealableDaters(scan.records, viewerDater, context);
        daters.push(...dealable.daters);
        nextCursor = scan.nextCursor;
        remainingReads -= scan.readCount + dealable.readCount;
    }
    return { daters, nextCursor };
}
