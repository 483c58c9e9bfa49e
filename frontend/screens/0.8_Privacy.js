/** What Liftfolk stores, who sees it and how long it is kept. */
import PolicyPage from '../components/0.7_CommunityRules/PolicyPage.js';
import privacyTopics from '../components/0.8_Privacy/privacyTopics.js';

export default function Privacy() {
    return (
        <PolicyPage
            title="Privacy policy"
            intro="What Liftfolk stores about you, who can see it and how to take it back."
            topics={privacyTopics}
        />
    );
}
