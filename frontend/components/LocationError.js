/** Fills a screen that has no position: says why one is needed and how to provide it. */
import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import { ScrollView, StyleSheet } from 'react-native';
import describeError from '../helper/describeError.js';
import openSystemSettings from '../helper/openSystemSettings.js';
import useBottomInset from '../hooks/useBottomInset.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

/** @param reason Why the screen needs a position. Shown when permission is denied. */
export default function LocationError({ error, reason, onRetry }) {
    const paddingBottom = useBottomInset();
    const isDenied = error.code === 'permission-denied';
    return (
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
            <EmptyState
                icon={LocationSlash}
                title={isDenied ? 'Location is off' : "We can't find you"}
                message={isDenied ? reason : describeError(error)}
                actionLabel={isDenied ? 'Open Settings' : 'Try again'}
                style={styles.state}
                onAction={isDenied ? openSystemSettings : onRetry}
            />
            {isDenied && <Button label="Try again" variant="plain" onPress={() => onRetry()} />}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    state: { flexGrow: 0, paddingBottom: 0 },
});
