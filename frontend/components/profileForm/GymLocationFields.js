/** The form fields `address`, `lat` and `lng` of a gym. The position is typed or read from the device. */
import { useMutation } from '@tanstack/react-query';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import { Platform, StyleSheet, View } from 'react-native';
import getCurrentPosition from '../../../backend/location/getCurrentPosition.js';
import { MAX_ACCURACY_M } from '../../../functions/domain/checkIns.js';
import describeError from '../../helper/describeError.js';
import openSystemSettings from '../../helper/openSystemSettings.js';
import { spacing } from '../../theme.js';
import Banner from '../Banner.js';
import Button from '../Button.js';
import FormField from '../FormField.js';

const COORDINATE_DECIMALS = 5;
// Neither of iOS's number pads has a minus sign.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

export default function GymLocationFields({ control, setValue }) {
    const locating = useMutation({
        mutationFn: () => getCurrentPosition(),
        onSuccess({ lat, lng }) {
            setValue('lat', lat.toFixed(COORDINATE_DECIMALS), SET_OPTIONS);
            setValue('lng', lng.toFixed(COORDINATE_DECIMALS), SET_OPTIONS);
        },
    });
    const coordinateProps = { control, keyboardType: KEYBOARD_TYPE, style: styles.coordinate };
    return (
        <>
            <FormField
                control={control}
                name="address"
                label="Address"
                autoComplete="street-address"
            />
            <View style={styles.coordinates}>
                <FormField name="lat" label="Latitude" {...coordinateProps} />
                <FormField name="lng" label="Longitude" {...coordinateProps} />
            </View>
            <Button
                icon={Gps}
                label="Use my location"
                variant="tinted"
                isLoading={locating.isPending}
                onPress={() => locating.mutate()}
            />
            {locating.error && (
                <Banner
                    variant="warning"
                    message={`${describeError(locating.error)} You can also type the position.`}
                    actionLabel={locating.error.code === 'permission-denied' && 'Settings'}
                    onAction={openSystemSettings}
                />
            )}
            {locating.data?.accuracyM > MAX_ACCURACY_M && (
                <Banner
                    variant="warning"
                    message={`That position may be ${Math.round(locating.data.accuracyM)} m off. Check it on a map so that members can check in.`}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    coordinates: { flexDirection: 'row', gap: spacing.sm },
    coordinate: { flex: 1 },
});
