/** The Filter tool: a live preview of the item under each filter. */
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { EMPTY_RECIPE } from '../../../functions/domain/recipeSchemas.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import { getFilter, listFilterIds } from '../media/filters.js';
import MediaTile from '../media/MediaTile.js';
import Touchable from '../Touchable.js';
import OptionScroller from './OptionScroller.js';

const PREVIEW_WIDTH = 66;
// Redrawing every preview on each frame of a drag would drop frames.
const CROP_DEBOUNCE_MS = 150;

export default function FilterPanel({ editor }) {
    const { kind, width, height, uris, recipe } = editor.item;
    const [crop] = useDebounce(editor.item.crop, CROP_DEBOUNCE_MS);
    const previews = useMemo(
        () =>
            listFilterIds(kind).map((filterId) => ({
                kind,
                width,
                height,
                uris,
                crop,
                recipe: { ...EMPTY_RECIPE, filterId },
            })),
        [kind, width, height, uris, crop],
    );

    return (
        <OptionScroller label="Filters">
            {previews.map((preview) => {
                const { filterId } = preview.recipe;
                const { label } = getFilter(filterId);
                const isSelected = filterId === recipe.filterId;
                return (
                    <Touchable
                        key={filterId}
                        role="radio"
                        label={label}
                        isSelected={isSelected}
                        style={styles.filter}
                        onPress={() => editor.setFilter(filterId)}
                    >
                        <MediaTile item={preview} width={PREVIEW_WIDTH} isSelected={isSelected} />
                        <AppText variant="tiny" color={isSelected ? colors.action : undefined}>
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </OptionScroller>
    );
}

const styles = StyleSheet.create({ filter: { alignItems: 'center', gap: spacing.xs } });
