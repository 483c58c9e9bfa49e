/** A post's or story's avatar and two lines of links: author and collaborator, then the gym. */
import { StyleSheet, View } from 'react-native';
import useOpenMember from '../../hooks/useOpenMember.js';
import { sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Avatar from '../Avatar.js';
import Touchable from '../Touchable.js';

/** @param details The second line's text. It opens the post's gym, if it has one. */
export default function BylineLinks({
    post: { author, collaborator, gymId },
    details,
    avatarSize,
}) {
    const openMember = useOpenMember();
    const detailsText = (
        <AppText variant="onPhotoSmall" numberOfLines={1}>
            {details}
        </AppText>
    );

    function renderHandle(member, prefix = '') {
        return (
            <Touchable isWide role="link" style={styles.handle} onPress={() => openMember(member)}>
                <AppText variant="onPhotoStrong" numberOfLines={1}>
                    {prefix + member.handle}
                </AppText>
            </Touchable>
        );
    }

    return (
        <View style={styles.links}>
            {/* The handle beside it is the same link, so assistive technology skips this one. */}
            <Touchable aria-hidden tabIndex={-1} onPress={() => openMember(author)}>
                <Avatar member={author} size={avatarSize} />
            </Touchable>
            <View style={styles.lines}>
                <View style={styles.handles}>
                    {renderHandle(author)}
                    {collaborator && renderHandle(collaborator, 'with ')}
                </View>
                {gymId ? (
                    <Touchable
                        isWide
                        role="link"
                        style={styles.details}
                        onPress={() => openMember({ id: gymId, type: 'gym' })}
                    >
                        {detailsText}
                    </Touchable>
                ) : (
                    <View style={[styles.details, styles.plainDetails]}>{detailsText}</View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    links: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        pointerEvents: 'box-none',
    },
    // Each line is a full touch target that extends away from the other, outside the row's height.
    lines: {
        flex: 1,
        alignItems: 'flex-start',
        marginVertical: -sizes.touchTarget / 2,
        pointerEvents: 'box-none',
    },
    handles: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
    handle: { flexShrink: 1, justifyContent: 'flex-end' },
    details: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'flex-start' },
    plainDetails: { pointerEvents: 'none' },
});
