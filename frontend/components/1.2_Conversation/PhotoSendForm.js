/** Previews picked photos with a caption and the view-once switch. Each is sent as its own message. */
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import preparePhoto from '../../../backend/media/preparePhoto.js';
import describeError from '../../helper/describeError.js';
import useUnsentText from '../../hooks/useUnsentText.js';
import { colors, radii, spacing } from '../../theme.js';
import Button from '../Button.js';
import FormError from '../FormError.js';
import SwitchRow from '../SwitchRow.js';
import TextField from '../TextField.js';

export default function PhotoSendForm({ conversationId, assets, onSend, onSent }) {
    const [viewOnce, setViewOnce] = useState(false);
    const [caption, setCaption] = useUnsentText(`photoCaption:${conversationId}`);

    const sending = useMutation({
        async mutationFn() {
            // All are prepared first, so that an unreadable photo sends none of them.
            const photos = [];
            for (const asset of assets) photos.push(await preparePhoto(asset));
            for (const [index, photo] of photos.entries()) {
                await onSend(photo, { viewOnce, body: index === 0 && !viewOnce ? caption : '' });
            }
            setCaption('');
        },
        onSuccess: onSent,
    });

    return (
        <View style={styles.form}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.previews}
            >
                {assets.map(({ uri, width, height }, index) => (
                    <Image
                        key={uri}
                        source={uri}
                        accessibilityLabel={`Photo ${index + 1}`}
                        style={[styles.preview, { aspectRatio: width / height }]}
                    />
                ))}
            </ScrollView>
            <SwitchRow
                icon={Eye}
                label="View once"
                description="Opens once, then deleted."
                value={viewOnce}
                onChange={setViewOnce}
            />
            {!viewOnce && (
                <TextField label="Caption (optional)" value={caption} onChangeText={setCaption} />
            )}
            <FormError message={sending.error && describeError(sending.error)} />
            <Button
                label="Send"
                size="large"
                isLoading={sending.isPending}
                onPress={() => sending.mutate()}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: spacing.lg },
    previews: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
    preview: { height: 190, borderRadius: radii.bubble, backgroundColor: colors.surface },
});
