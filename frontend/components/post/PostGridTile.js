/** One square of a PostGrid. */
import { StyleSheet } from 'react-native';
import { radii, shadows } from '../../theme.js';
import PostThumbnail from '../media/PostThumbnail.js';
import Touchable from '../Touchable.js';

export const COLUMN_COUNT = 3;
export const TILE_MARGIN = 1.5;

export default function PostGridTile({ post, onPress }) {
    const [firstLine] = post.caption.split('\n');
    return (
        <Touchable
            isWide
            role="link"
            label={firstLine || `Post by ${post.author.handle}`}
            style={styles.tile}
            onPress={onPress}
        >
            <PostThumbnail post={post} style={styles.thumbnail} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { aspectRatio: 1 },
    thumbnail: { margin: TILE_MARGIN, borderRadius: radii.tile, boxShadow: shadows.photoEdge },
});
