/** A Sheet of actions. Choosing one closes the sheet, then calls its `onPress`. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import LinkRow from './LinkRow.js';
import Sheet from './Sheet.js';

export default function OptionsSheet({ isOpen, onClose, title = 'Options', header, options }) {
    return (
        <Sheet isOpen={isOpen} title={title} onClose={onClose}>
            <View style={styles.options}>
                {header}
                {options.map(({ onPress, ...option }) => (
                    <LinkRow
                        key={option.label}
                        {...option}
                        hasChevron={false}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
});
