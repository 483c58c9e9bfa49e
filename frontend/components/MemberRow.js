/** A member in a list. `right` is a sibling of the pressable part, so it can hold its own buttons. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import AppText from './AppText.js';
import Avatar from './Avatar.js';
import Touchable from './Touchable.js';

export default function MemberRow({
    member,
    subtitle = member.handle && `@${member.handle}`,
    subtitleLineCount = 1,
    onPress,
    right,
    style,
    ...touchableProps
}) {
    const identity = (
        <>
            <Avatar member={member} />
            <View style={styles.names}>
                <AppText variant="name" numberOfLines={1}>
                    {member.name}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="secondary" numberOfLines={subtitleLineCount}>
                        {subtitle}
                    </AppText>
                )}
            </View>
        </>
    );
    return (
        <View style={[styles.row, style]}>
            {onPress ? (
                <Touchable isWide style={styles.identity} onPress={onPress} {...touchableProps}>
                    {identity}
                </Touchable>
            ) : (
                <View style={styles.identity}>{identity}</View>
            )}
            {right}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    identity: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: spacing.sm,
    },
    names: { flex: 1 },
});
