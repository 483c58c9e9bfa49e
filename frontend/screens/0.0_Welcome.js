/** Welcome: what Liftfolk is, and the way to sign up or sign in. */
import { ScrollView, StyleSheet, View } from 'react-native';
import WelcomeArt from '../components/0.0_Welcome/WelcomeArt.js';
import AppText from '../components/AppText.js';
import BrandMark from '../components/BrandMark.js';
import Button from '../components/Button.js';
import Screen from '../components/Screen.js';
import useBottomInset from '../hooks/useBottomInset.js';
import { colors, sizes, spacing } from '../theme.js';

export default function Welcome({ navigation }) {
    const paddingBottom = useBottomInset();
    return (
        <Screen>
            <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={[styles.content, { paddingBottom }]}
            >
                <View style={styles.brand}>
                    <BrandMark size={32} />
                    <AppText variant="wordmark">liftfolk</AppText>
                </View>
                <WelcomeArt />
                <View style={styles.footer}>
                    <AppText variant="headline" role="heading" style={styles.centered}>
                        Lift with your people
                    </AppText>
                    <AppText color={colors.secondaryText} style={[styles.centered, styles.message]}>
                        Share your training, keep your streak alive and meet the folk at your gym.
                    </AppText>
                    <Button
                        label="Sign up"
                        size="large"
                        onPress={() => navigation.navigate('Join')}
                    />
                    <Button
                        label="Sign in"
                        variant="tinted"
                        size="large"
                        onPress={() => navigation.navigate('SignIn')}
                    />
                </View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    brand: {
        minHeight: sizes.header,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
    },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    centered: { textAlign: 'center' },
    message: { maxWidth: 300, alignSelf: 'center', marginBottom: spacing.lg },
});
