/** A shared post or reel, or the story of a story reply. The server resolves it for each viewer. */
import { StackActions, useNavigation } from '@react-navigation/native';
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import { StyleSheet, View } from 'react-native';
import getPostQuery from '../../../backend/posts/getPostQuery.js';
import { isPostAvailable } from '../../../functions/domain/visibility.js';
import useNow from '../../hooks/useNow.js';
import usePagedList from '../../hooks/usePagedList.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import PostThumbnail from '../media/PostThumbnail.js';
import Touchable from '../Touchable.js';

function getRoute(post) {
    if (post.type === 'story') return ['Story', { userId: post.authorId, storyId: post.id }];
    return [post.type === 'reel' ? 'Reels' : 'Post', { postId: post.id }];
}

function getStoryCaption({ senderId }, { userId }) {
    return senderId === userId ? 'Replied to their story' : 'Replied to your story';
}

export default function SharedPostAttachment({ message, conversation, palette, onLongPress }) {
    const navigation = useNavigation();
    const now = useNow();
    const { items, isPending, error } = usePagedList(getPostQuery(message.postId));
    const post = items.find((item) => isPostAvailable(item, now));
    const isUnavailable = !post && !isPending && !error;

    const isStory = message.kind === 'story_reply';
    const unavailableText = isStory ? 'Story unavailable' : 'Post unavailable';
    const caption = isStory
        ? getStoryCaption(message, conversation)
        : (post?.author.handle ?? 'Shared post');

    return (
        <Touchable
            isWide
            label={post && `Open ${post.type} by ${post.author.handle}`}
            onPress={
                post ? () => navigation.dispatch(StackActions.push(...getRoute(post))) : onLongPress
            }
            onLongPress={onLongPress}
        >
            <View style={[styles.cover, isUnavailable ? styles.collapsed : styles.expanded]}>
                {post && <PostThumbnail post={post} />}
                {isUnavailable && (
                    <>
                        <GallerySlash size={22} color={colors.darkSurface} />
                        <AppText variant="label" color={colors.darkSurface}>
                            {unavailableText}
                        </AppText>
                    </>
                )}
            </View>
            {(isStory || !isUnavailable) && (
                <AppText
                    variant="label"
                    color={palette.mutedText}
                    numberOfLines={1}
                    style={[styles.caption, !message.body && styles.lastLine]}
                >
                    {caption}
                </AppText>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cover: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        backgroundColor: colors.hairline,
    },
    expanded: { aspectRatio: 3 / 4 },
    collapsed: { padding: spacing.lg },
    caption: { paddingTop: spacing.sm, paddingHorizontal: 13 },
    lastLine: { paddingBottom: spacing.sm },
});
