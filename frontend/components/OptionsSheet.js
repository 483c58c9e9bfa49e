/**
 * A Sheet of `options`, without the falsy ones. Choosing one closes it and calls the option's
 * `onPress`, or replaces it with the sheet that the option's `renderSheet(onClose)` returns.
 */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme.js';
import LinkRow from './LinkRow.js';
import Sheet from './Sheet.js';

export default function OptionsSheet({ isOpen, onClose, title = 'Options', header, options }) {
    const [nextSheet, setNextSheet] = useState(null);
    if (nextSheet && !isOpen) setNextSheet(null);
    if (nextSheet) return nextSheet;

    function chooseOption({ onPress, renderSheet }) {
        if (renderSheet) {
            setNextSheet(renderSheet(onClose));
        } else {
            onClose();
            onPress();
        }
    }

    return (
        <Sheet isOpen={isOpen} title={title} onClose={onClose}>
            <View style={styles.options}>
                {header}
                {options.filter(Boolean).map(({ onPress, renderSheet, ...rowProps }) => (
                    <LinkRow
                        key={rowProps.label}
                        {...rowProps}
                        hasChevron={false}
                        onPress={() => chooseOption({ onPress, renderSheet })}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
});
