/** Draws Sheets above `children`, and hides `children` from a phone's screen reader meanwhile. */
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import useOpenSheets from '../hooks/useOpenSheets.js';

export default function SheetHost({ children }) {
    const isCovered = useOpenSheets(({ sheetIds }) => sheetIds.length > 0);
    return (
        <BottomSheetModalProvider>
            <View
                collapsable={false}
                accessibilityElementsHidden={isCovered}
                importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
                style={styles.content}
            >
                {children}
            </View>
        </BottomSheetModalProvider>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
