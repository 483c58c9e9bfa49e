/** The other party of one of the account's collaborations. A group's first row has its title. */
import { View } from 'react-native';
import GymMemberRow from '../4.0_GymPage/GymMemberRow.js';
import SectionTitle from '../SectionTitle.js';
import CollaborationButtons from './CollaborationButtons.js';

const TITLES_BY_STATE = { received: 'Waiting for you', sent: 'Sent', accepted: 'Collaborating' };

export default function CollaborationRow({ member, isFirstInGroup }) {
    const state = member.collaborationState;
    return (
        <View>
            {isFirstInGroup && <SectionTitle>{TITLES_BY_STATE[state]}</SectionTitle>}
            <GymMemberRow
                member={member}
                right={<CollaborationButtons key={member.id} member={member} state={state} />}
            />
        </View>
    );
}
