/** A grid's posts as a deck, opened at `postId`. A link to a post outside `list` opens it alone. */
import { useNavigation } from '@react-navigation/native';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import { useEffect, useState } from 'react';
import EmptyState from '../EmptyState.js';
import Screen from '../Screen.js';
import ScreenHeader from '../ScreenHeader.js';
import PostDeck from './PostDeck.js';

export default function DeckScreen({ title, list, postId }) {
    const navigation = useNavigation();
    const [wasListed] = useState(() => list.items.some((post) => post.id === postId));
    useEffect(() => {
        if (!wasListed) navigation.replace('Post', { postId });
    }, [wasListed, navigation, postId]);

    return (
        <Screen>
            <ScreenHeader title={title} />
            {wasListed && (
                <PostDeck
                    list={list}
                    initialPostId={postId}
                    emptyState={<EmptyState icon={GallerySlash} message="No posts left to show." />}
                />
            )}
        </Screen>
    );
}
