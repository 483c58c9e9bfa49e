/** A Sheet of `options`, without the falsy ones. Choosing one closes it, then calls `onPress`. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import LinkRow from './LinkRow.js';
import Sheet from './Sheet.js';

export default function OptionsSheet({ isOpen, onClose, title = 'Options', header, options }) {
    return (
        <Sheet isOpen={isOpen} title={title} onClose={onClose}>
            <View style={styles.options}>
                {header}
                {options.filter(Boolean).map(({ onPress, ...option }) => (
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
