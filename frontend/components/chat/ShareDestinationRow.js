/** A chat or contact that can be selected in ShareSheet. */
import { StyleSheet, View } from 'react-native';
import {
    getConversationSubtitle,
    getConversationTitle,
} from '../../helper/chat/conversationText.js';
import joinLabels from '../../helper/joinLabels.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import SelectionMark from '../pickers/SelectionMark.js';
import Touchable from '../Touchable.js';
import ConversationAvatar from './ConversationAvatar.js';

export default function ShareDestinationRow({ destination, isSelected, onPress }) {
    return (
        <Touchable
            isWide
            role="checkbox"
            isSelected={isSelected}
            style={styles.row}
            onPress={onPress}
        >
            <ConversationAvatar conversation={destination} />
            <View style={styles.names}>
                <AppText variant="name" numberOfLines={1}>
                    {getConversationTitle(destination)}
                </AppText>
                <AppText variant="secondary" numberOfLines={1}>
                    {joinLabels(
                        destination.kind === 'match' && 'Match',
                        getConversationSubtitle(destination),
                    )}
                </AppText>
            </View>
            <SelectionMark isSelected={isSelected} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 12, paddingVertical: spacing.sm },
    names: { flex: 1 },
});
