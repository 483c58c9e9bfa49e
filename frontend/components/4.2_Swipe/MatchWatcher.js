/** Keeps the Matches list current, and prompts for the matches that the member has not seen. */
import { useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import getRecentMatchesQuery from '../../../backend/dating/getRecentMatchesQuery.js';
import markMatchesSeen from '../../../backend/dating/markMatchesSeen.js';
import matchesQuery from '../../../backend/dating/matchesQuery.js';
import useLiveList from '../../hooks/useLiveList.js';
import MatchPrompt from './MatchPrompt.js';

export default function MatchWatcher({ datingProfile }) {
    const queryClient = useQueryClient();
    const { items: matches } = useLiveList(getRecentMatchesQuery(datingProfile.id));
    const [dismissedUntil, setDismissedUntil] = useState(0);

    const matchIds = matches.map((match) => match.id).join();
    useEffect(() => {
        queryClient.invalidateQueries({ queryKey: matchesQuery.queryKey });
    }, [queryClient, matchIds]);

    const seenUntil = Math.max(datingProfile.matchesSeenUntil, dismissedUntil);
    const [newestMatch, ...otherMatches] = matches.filter((match) => match.createdAt > seenUntil);
    if (!newestMatch) return null;

    function dismissPrompt() {
        setDismissedUntil(newestMatch.createdAt);
        // If this write fails, the prompt is shown again on the next launch.
        markMatchesSeen(newestMatch.createdAt).catch(noop);
    }

    return (
        <MatchPrompt
            matchId={newestMatch.id}
            otherMatchCount={otherMatches.length}
            ownPhoto={datingProfile.photos[0]}
            onClose={dismissPrompt}
        />
    );
}
