/** A stack screen's header: Back, then `title` or custom `children`, then the `right` actions. */
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import { StyleSheet, View } from 'react-native';
import useGoBack from '../hooks/useGoBack.js';
import { colors, sizes, spacing } from '../theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function ScreenHeader({ title, right, hasBack = true, onBack, children }) {
    const goBack = useGoBack();
    return (
        <View style={[styles.header, !hasBack && styles.withoutBack]}>
            {hasBack && (
                <IconButton
                    icon={ArrowLeft2}
                    label="Back"
                    color={colors.action}
                    onPress={onBack ?? goBack}
                />
            )}
            <View style={styles.title}>
                {children ??
                    (Boolean(title) && (
                        <AppText variant="heading" role="heading" numberOfLines={1}>
                            {title}
                        </AppText>
                    ))}
            </View>
            {right}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: sizes.header,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.xs,
        paddingRight: spacing.sm,
    },
    withoutBack: { paddingLeft: spacing.gutter },
    title: { flex: 1, paddingRight: spacing.sm },
});
