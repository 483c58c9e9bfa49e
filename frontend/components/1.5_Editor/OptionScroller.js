/** A horizontally scrolling radio group, centered when it is narrower than the screen. */
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';

export default function OptionScroller({ label, gap = spacing.sm, children }) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={styles.content}
        >
            <View role="radiogroup" aria-label={label} style={[styles.options, { gap }]}>
                {children}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0 },
    content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
    options: { flexDirection: 'row' },
});
