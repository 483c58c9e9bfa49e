/** The member's ended challenges, newest first, without the one that the ring shows. */
import getChallengesQuery from '../../../backend/streaks/getChallengesQuery.js';
import { evaluateChallenge } from '../../../functions/domain/challenges.js';
import usePagedList from '../../hooks/usePagedList.js';
import useSession from '../../hooks/useSession.js';
import Banner from '../Banner.js';
import Button from '../Button.js';
import SectionTitle from '../SectionTitle.js';
import PastChallengeRow from './PastChallengeRow.js';

export default function PastChallenges({ activeDates, today, excludedId }) {
    const { userId } = useSession();
    const list = usePagedList(getChallengesQuery(userId));
    const challenges = list.items
        .map((challenge) => evaluateChallenge(challenge, activeDates, today))
        .filter(({ id, state }) => id !== excludedId && state !== 'active');

    return (
        <>
            {challenges.length > 0 && <SectionTitle>Past challenges</SectionTitle>}
            {challenges.map((challenge) => (
                <PastChallengeRow key={challenge.id} challenge={challenge} />
            ))}
            {list.error && (
                <Banner
                    variant="danger"
                    message="Your past challenges couldn't be loaded."
                    actionLabel="Retry"
                    onAction={() => list.refetch()}
                />
            )}
            {list.hasNextPage && (
                <Button
                    label="Show earlier"
                    variant="plain"
                    isLoading={list.isLoadingMore}
                    onPress={list.loadMore}
                />
            )}
        </>
    );
}
