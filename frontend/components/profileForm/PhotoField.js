/** The form field `photo`: a stored photo reference, a newly prepared photo, or null. */
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import preparePhoto from '../../../backend/media/preparePhoto.js';
import chooseMedia from '../../helper/chooseMedia.js';
import describeError from '../../helper/describeError.js';
import getPhotoUris from '../../helper/getPhotoUris.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import FormError from '../FormError.js';
import MediaSourceSheet from '../media/MediaSourceSheet.js';
import { FIELD_MUTATION_KEY } from '../SubmitButton.js';
import Touchable from '../Touchable.js';

const PHOTO_SIZE = 96;

export default function PhotoField({ control }) {
    const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const choosing = useMutation({
        mutationKey: FIELD_MUTATION_KEY,
        async mutationFn(source) {
            const [asset] = await chooseMedia({ source });
            if (asset) onChange(await preparePhoto(asset, { aspectRatio: 1 }));
        },
    });

    const label = photo ? 'Change photo' : 'Add photo';
    const removeOption = {
        icon: Trash,
        label: 'Remove photo',
        isDestructive: true,
        onPress: () => onChange(null),
    };
    return (
        <>
            <Touchable label={label} style={styles.button} onPress={() => setIsSheetOpen(true)}>
                <View style={styles.frame}>
                    {photo ? (
                        <Image
                            source={getPhotoUris(photo).thumbnailUri}
                            accessibilityLabel=""
                            style={StyleSheet.absoluteFill}
                        />
                    ) : (
                        <Camera size={34} variant="Bold" color={colors.action} />
                    )}
                    {choosing.isPending && (
                        <ActivityIndicator
                            aria-hidden
                            color={colors.action}
                            style={[StyleSheet.absoluteFill, styles.spinner]}
                        />
                    )}
                </View>
                <AppText variant="link">{label}</AppText>
            </Touchable>
            <FormError message={choosing.error && describeError(choosing.error)} />
            <MediaSourceSheet
                isOpen={isSheetOpen}
                title="Profile photo"
                extraOptions={photo ? [removeOption] : []}
                onSelect={choosing.mutate}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
    frame: {
        width: PHOTO_SIZE,
        height: PHOTO_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: PHOTO_SIZE * radii.avatarRatio,
        backgroundColor: colors.tint,
    },
    spinner: { backgroundColor: colors.tint },
});
