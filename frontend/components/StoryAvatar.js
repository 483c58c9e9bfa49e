/** A profile's Avatar. While the member has a story, it has a ring and opens the viewer. */
import { StackActions, useNavigation } from '@react-navigation/native';
import useAuthorStories from '../hooks/useAuthorStories.js';
import Avatar from './Avatar.js';
import StoryRing from './StoryRing.js';
import Touchable from './Touchable.js';

export default function StoryAvatar({ member, size }) {
    const navigation = useNavigation();
    const { group } = useAuthorStories(member.id);
    if (!group) return <Avatar member={member} size={size} />;
    return (
        <Touchable
            label="View story"
            onPress={() => navigation.dispatch(StackActions.push('Story', { userId: member.id }))}
        >
            <StoryRing member={member} group={group} size={size} />
        </Touchable>
    );
}
