/** What a moderator decided, about whom and when. */
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { StyleSheet, View } from 'react-native';
import formatElapsedTime from '../../helper/formatElapsedTime.js';
import joinLabels from '../../helper/joinLabels.js';
import { describeDecision, formatHandle } from '../../helper/moderationText.js';
import { colors, sizes } from '../../theme.js';
import AppText from '../AppText.js';
import Tag from '../Tag.js';

const MARKS = {
    dismiss: { Icon: TickCircle, color: colors.success },
    remove: { Icon: Trash, color: colors.streak },
    ban: { Icon: Slash, color: colors.danger },
};

export default function DecisionSummary({ decision }) {
    const { action, member, moderator, isUndone, createdAt } = decision;
    const { Icon, color } = MARKS[action];
    return (
        <View style={styles.summary}>
            <Icon size={sizes.icon} variant="Bold" color={isUndone ? colors.idleIcon : color} />
            <View style={styles.lines}>
                <AppText variant="name">{describeDecision(decision)}</AppText>
                <AppText variant="secondary" numberOfLines={1}>
                    {formatHandle(member)}
                </AppText>
                <AppText variant="caption" numberOfLines={1}>
                    {joinLabels(formatElapsedTime(createdAt), `by ${formatHandle(moderator)}`)}
                </AppText>
            </View>
            {isUndone && <Tag label="Undone" variant="onCard" />}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    lines: { flex: 1 },
});
