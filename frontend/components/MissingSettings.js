/** Shown instead of the app when a build lacks required settings. */
import { useFonts } from 'expo-font';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import { StyleSheet, View } from 'react-native';
import fontFaces from '../../fonts.js';
import { colors } from '../theme.js';
import EmptyState from './EmptyState.js';

export default function MissingSettings({ names }) {
    const [areFontsLoaded, fontError] = useFonts(fontFaces);
    if (!areFontsLoaded && !fontError) return null;
    return (
        <View style={styles.screen}>
            <EmptyState
                icon={Setting2}
                title="Liftfolk is not set up"
                message={`This build is missing: ${names.join(', ')}.`}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
});
