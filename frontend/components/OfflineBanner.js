/** Shows `message` while the phone has no connection. */
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import { StyleSheet } from 'react-native';
import useIsOnline from '../hooks/useIsOnline.js';
import { spacing } from '../theme.js';
import Banner from './Banner.js';

export default function OfflineBanner({
    message = "You're offline. Showing what's on your phone.",
}) {
    if (useIsOnline()) return null;
    return <Banner icon={CloudCross} message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
