/** Swipe: the deck while dating is on, and otherwise an introduction to it. */
import Building from 'iconsax-react-nativejs/dist/esm/Building';
import { GYM_ACCOUNT_MESSAGE } from '../../functions/domain/dating.js';
import CardSkeleton from '../components/4.2_Swipe/CardSkeleton.js';
import DatingIntro from '../components/4.2_Swipe/DatingIntro.js';
import DeckFrame from '../components/4.2_Swipe/DeckFrame.js';
import SwipeDeck from '../components/4.2_Swipe/SwipeDeck.js';
import EmptyState from '../components/EmptyState.js';
import LocationError from '../components/LocationError.js';
import QueryState from '../components/QueryState.js';
import useDatingProfile from '../hooks/dating/useDatingProfile.js';
import usePosition from '../hooks/usePosition.js';
import useSession from '../hooks/useSession.js';

const LOCATION_REASON =
    'Swipe needs your location to find people near you. They only ever see a rough distance.';

export default function Swipe() {
    const { user } = useSession();
    const query = useDatingProfile();
    const isEnabled = Boolean(query.data?.enabled);
    const { position, error, retry } = usePosition({ isEnabled });

    if (user.type === 'gym') return <EmptyState icon={Building} message={GYM_ACCOUNT_MESSAGE} />;

    const skeleton = (
        <DeckFrame>
            <CardSkeleton />
        </DeckFrame>
    );
    if (query.data === undefined) return <QueryState query={query} skeleton={skeleton} />;
    if (!isEnabled) return <DatingIntro hasProfile={query.data !== null} />;
    if (error) {
        return (
            <DeckFrame>
                <LocationError error={error} reason={LOCATION_REASON} onRetry={retry} />
            </DeckFrame>
        );
    }
    return position ? <SwipeDeck position={position} /> : skeleton;
}
