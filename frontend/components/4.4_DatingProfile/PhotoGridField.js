/** The form field `photos`: six slots. A photo moves by dragging it or from its options. */
import { useMutation } from '@tanstack/react-query';
import { clamp, range } from 'es-toolkit/math';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import preparePhoto from '../../../backend/media/preparePhoto.js';
import { MAX_DATING_PHOTOS } from '../../../functions/domain/datingSchemas.js';
import chooseMedia from '../../helper/chooseMedia.js';
import describeError from '../../helper/describeError.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { spacing } from '../../theme.js';
import MediaSourceSheet from '../media/MediaSourceSheet.js';
import { FIELD_MUTATION_KEY } from '../SubmitButton.js';
import EmptyPhotoTile from './EmptyPhotoTile.js';
import FieldGroup from './FieldGroup.js';
import PhotoOptionsSheet from './PhotoOptionsSheet.js';
import PhotoTile from './PhotoTile.js';

const COLUMN_COUNT = 3;
const ROW_COUNT = MAX_DATING_PHOTOS / COLUMN_COUNT;

function getDropIndex(index, { translationX, translationY }, gridSize) {
    const columnOffset = Math.round((translationX * COLUMN_COUNT) / gridSize.width);
    const rowOffset = Math.round((translationY * ROW_COUNT) / gridSize.height);
    const column = clamp((index % COLUMN_COUNT) + columnOffset, 0, COLUMN_COUNT - 1);
    const row = clamp(Math.floor(index / COLUMN_COUNT) + rowOffset, 0, ROW_COUNT - 1);
    return row * COLUMN_COUNT + column;
}

export default function PhotoGridField({ control }) {
    const {
        field: { value: photos, onChange },
        fieldState: { error },
    } = useController({ control, name: 'photos' });
    const [gridSize, handleLayout] = useLayoutSize();
    const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
    const [selectedIndex, setSelectedIndex] = useState(null);

    const adding = useMutation({
        mutationKey: FIELD_MUTATION_KEY,
        async mutationFn(source) {
            const maxCount = MAX_DATING_PHOTOS - photos.length;
            const addedPhotos = [];
            for (const asset of (await chooseMedia({ source, maxCount })).slice(0, maxCount)) {
                addedPhotos.push(await preparePhoto(asset));
                onChange([...photos, ...addedPhotos]);
            }
        },
    });

    const listOtherPhotos = (index) => photos.filter((photo) => photo !== photos[index]);

    function movePhoto(fromIndex, toIndex) {
        const reordered = listOtherPhotos(fromIndex);
        reordered.splice(toIndex, 0, photos[fromIndex]);
        onChange(reordered);
    }

    return (
        <FieldGroup
            label="Photos"
            hint="Add 1 to 6. Hold and drag a photo to reorder, or tap it for options."
            error={adding.error ? describeError(adding.error) : error?.message}
        >
            <View style={styles.grid} onLayout={handleLayout}>
                {photos.map((photo, index) => (
                    <PhotoTile
                        key={photo.id ?? `${index}:${photo.uri}`}
                        photo={photo}
                        index={index}
                        disabled={adding.isPending}
                        style={styles.cell}
                        onPress={() => setSelectedIndex(index)}
                        onDrop={(offset) => movePhoto(index, getDropIndex(index, offset, gridSize))}
                    />
                ))}
                {range(photos.length, MAX_DATING_PHOTOS).map((index) => (
                    <View key={index} style={styles.cell}>
                        <EmptyPhotoTile
                            index={index}
                            isNext={index === photos.length}
                            isBusy={adding.isPending}
                            onPress={() => setIsSourceSheetOpen(true)}
                        />
                    </View>
                ))}
            </View>
            <MediaSourceSheet
                isOpen={isSourceSheetOpen}
                title="Add photos"
                onSelect={adding.mutate}
                onClose={() => setIsSourceSheetOpen(false)}
            />
            {selectedIndex !== null && (
                <PhotoOptionsSheet
                    index={selectedIndex}
                    photoCount={photos.length}
                    onMove={(toIndex) => movePhoto(selectedIndex, toIndex)}
                    onRemove={() => onChange(listOtherPhotos(selectedIndex))}
                    onClose={() => setSelectedIndex(null)}
                />
            )}
        </FieldGroup>
    );
}

const styles = StyleSheet.create({
    grid: { zIndex: 1, flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
    // Just under a third, so that rounding never wraps the third column.
    cell: { width: '33.3%', aspectRatio: 0.8, padding: spacing.xs },
});
