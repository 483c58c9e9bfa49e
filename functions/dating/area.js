/** Dating: profiles, the deck, swipes and matches. */
import blockCard from './cards/blockCard.js';
import syncCardWithUser from './cards/syncCardWithUser.js';
import listCards from './deck/listCards.js';
import swipeCard from './deck/swipeCard.js';
import endBlockedMatch from './matches/endBlockedMatch.js';
import listMatches from './matches/listMatches.js';
import markMatchesSeen from './matches/markMatchesSeen.js';
import unmatchMember from './matches/unmatchMember.js';
import saveDatingProfile from './saveDatingProfile.js';
import setDatingEnabled from './setDatingEnabled.js';

export default {
    actions: {
        blockCard,
        listCards,
        listMatches,
        markMatchesSeen,
        saveDatingProfile,
        setDatingEnabled,
        swipeCard,
        unmatchMember,
    },
    triggers: { blocks: endBlockedMatch, users: syncCardWithUser },
};
