/** A row of a draft's items as they will be published. */
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { DRAFT_TYPES } from '../../../backend/drafts/draftTypes.js';
import { spacing } from '../../theme.js';
import MediaTile from '../media/MediaTile.js';
import Touchable from '../Touchable.js';

const WINDOW_HEIGHT_FRACTION = 0.22;

export default function DraftPreview({ draft, onItemPress }) {
    const { aspectRatio } = DRAFT_TYPES[draft.type];
    const width = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION * aspectRatio;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={styles.items}
        >
            {draft.items.map((item, index) => (
                <Touchable
                    key={item.id}
                    isWide
                    label={item.kind === 'video' ? 'Edit video' : `Edit photo ${index + 1}`}
                    onPress={() => onItemPress(item)}
                >
                    <MediaTile item={item} width={width} aspectRatio={aspectRatio} />
                </Touchable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
    items: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
    },
});
