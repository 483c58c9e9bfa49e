/** The black screen behind full-screen stories and reels, with a light status bar. */
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import Screen from '../Screen.js';

export default function ViewerScreen({ children }) {
    const isFocused = useIsFocused();
    return (
        <Screen style={styles.screen}>
            {isFocused && <StatusBar style="light" />}
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    screen: { backgroundColor: colors.mediaBackground },
});
