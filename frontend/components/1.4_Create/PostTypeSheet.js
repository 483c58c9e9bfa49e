/** Asks what a new draft should become. Types that do not fit its items are disabled. */
import { StyleSheet, View } from 'react-native';
import { acceptsItems } from '../../../backend/drafts/draftTypes.js';
import { spacing } from '../../theme.js';
import LinkRow from '../LinkRow.js';
import Sheet from '../Sheet.js';
import { POST_TYPES } from './postTypeOptions.js';

export default function PostTypeSheet({ draft, onSelect, onClose }) {
    return (
        <Sheet isOpen title="Share as" onClose={onClose}>
            <View style={styles.types}>
                {Object.entries(POST_TYPES).map(([type, { title, ...rowProps }]) => (
                    <LinkRow
                        key={type}
                        {...rowProps}
                        disabled={!acceptsItems(type, draft.items)}
                        onPress={() => onSelect(type)}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({ types: { gap: spacing.sm } });
