/** One queued write: its thumbnail and progress, or why it failed. */
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import joinLabels from '../../helper/joinLabels.js';
import useIsOnline from '../../hooks/useIsOnline.js';
import useLocalFileUri from '../../hooks/useLocalFileUri.js';
import useUploadProgress from '../../hooks/useUploadProgress.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import FailedWriteActions from '../FailedWriteActions.js';
import ProgressBar from '../ProgressBar.js';

function describeProgress(isOnline, progress) {
    if (!isOnline) return 'waiting for a connection';
    return progress < 1 ? 'uploading' : 'finishing up';
}

export default function OutboxRow({ entry, title }) {
    const isOnline = useIsOnline();
    const progress = useUploadProgress(entry);
    const thumbnailUri = useLocalFileUri(entry.files.find(({ kind }) => kind === 'image')?.name);

    return (
        <View style={styles.row}>
            {Boolean(thumbnailUri) && (
                <Image source={thumbnailUri} accessibilityLabel="" style={styles.thumbnail} />
            )}
            <View style={styles.details}>
                <AppText variant="name">{title}</AppText>
                {entry.state === 'failed' ? (
                    <>
                        <AppText variant="error" role="alert">
                            {joinLabels('Failed', entry.errorMessage)}
                        </AppText>
                        <FailedWriteActions entry={entry} />
                    </>
                ) : (
                    <>
                        <AppText variant="label">
                            {joinLabels('Pending', describeProgress(isOnline, progress))}
                        </AppText>
                        <ProgressBar
                            label="Upload progress"
                            progress={progress}
                            trackColor={colors.hairline}
                        />
                    </>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: spacing.md,
        marginHorizontal: spacing.gutter,
        marginBottom: spacing.sm,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    thumbnail: { width: 44, height: 55, borderRadius: radii.tile },
    details: { flex: 1, gap: spacing.xs },
});
