/** The Crop tool. */
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import Button from '../Button.js';
import NudgeButtons from './NudgeButtons.js';

export default function CropPanel({ editor }) {
    return (
        <>
            <View style={styles.hint}>
                <AppText variant="secondary">Pinch and drag to frame it.</AppText>
                <Button
                    label="Reset"
                    accessibilityLabel="Reset crop"
                    variant="plain"
                    size="small"
                    onPress={editor.resetCrop}
                />
            </View>
            <NudgeButtons
                shrinkLabel="Zoom out"
                growLabel="Zoom in"
                onMove={editor.moveCrop}
                onScale={editor.scaleCrop}
            />
        </>
    );
}

const styles = StyleSheet.create({
    hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
