/** A folder's square cover, or a folder icon when it has no visible post. */
import FolderOpen from 'iconsax-react-nativejs/dist/esm/FolderOpen';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, shadows } from '../../theme.js';
import MediaView from '../media/MediaView.js';

function FolderCover({ cover, iconSize, style }) {
    return (
        <View style={[styles.cover, style]}>
            {cover ? (
                <MediaView isThumbnail item={cover.item} />
            ) : (
                <FolderOpen size={iconSize} variant="Bulk" color={colors.action} />
            )}
        </View>
    );
}

export default memo(FolderCover);

const styles = StyleSheet.create({
    cover: {
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.tint,
        boxShadow: shadows.photoEdge,
    },
});
