/** A full-screen photo on a dark background. `query` loads it; `right` is an extra header action. */
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import UserError from '../../../functions/domain/UserError.js';
import describeError from '../../helper/describeError.js';
import useBottomInset from '../../hooks/useBottomInset.js';
import useGoBack from '../../hooks/useGoBack.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import CloseIcon from '../CloseIcon.js';
import IconButton from '../IconButton.js';
import Screen from '../Screen.js';

export default function PhotoViewer({ query, uri, cachePolicy, footnote, right }) {
    const goBack = useGoBack();
    const paddingBottom = useBottomInset();

    function renderContent() {
        if (uri) {
            return (
                <Image
                    accessible
                    accessibilityLabel="Full-size photo"
                    source={uri}
                    contentFit="contain"
                    cachePolicy={cachePolicy}
                    style={StyleSheet.absoluteFill}
                />
            );
        }
        if (query.isFetching)
            return <ActivityIndicator aria-label="Loading" color={colors.onDark} />;

        const canRetry = query.error && !(query.error instanceof UserError);
        return (
            <>
                <AppText role="alert" color={colors.onDark} style={styles.text}>
                    {query.error ? describeError(query.error) : 'This photo is unavailable.'}
                </AppText>
                {canRetry && <Button label="Retry" onPress={() => query.refetch()} />}
            </>
        );
    }

    return (
        <Screen style={[styles.screen, { paddingBottom }]}>
            <StatusBar style="light" />
            <View style={styles.header}>
                <IconButton
                    icon={CloseIcon}
                    label="Close photo"
                    color={colors.onDark}
                    onPress={goBack}
                />
                {right}
            </View>
            <View style={styles.content}>{renderContent()}</View>
            {Boolean(uri && footnote) && (
                <AppText
                    variant="secondary"
                    color={colors.onDarkMuted}
                    numberOfLines={4}
                    style={styles.text}
                >
                    {footnote}
                </AppText>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    screen: { gap: spacing.md, backgroundColor: colors.mediaBackground },
    header: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.sm,
    },
    content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
    text: { paddingHorizontal: spacing.xl, textAlign: 'center' },
});
