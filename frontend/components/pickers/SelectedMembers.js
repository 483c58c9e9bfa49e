/** The chosen members as a row of removable chips. */
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Chip from '../Chip.js';
import CloseIcon from '../CloseIcon.js';

export default function SelectedMembers({ members, onRemove }) {
    if (members.length === 0) return null;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.chips}
        >
            {members.map((member) => (
                <Chip
                    key={member.id}
                    icon={CloseIcon}
                    label={member.handle}
                    accessibilityLabel={`Remove ${member.handle}`}
                    onPress={() => onRemove(member)}
                />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    chips: { gap: 6 },
});
