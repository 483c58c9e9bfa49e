/** Nearby: members who turned discovery on, within a chosen radius and grouped by distance band. */
import Discover from 'iconsax-react-nativejs/dist/esm/Discover';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NEARBY_RADII_KM } from '../../functions/domain/locationSchemas.js';
import NearbyRow from '../components/4.1_Nearby/NearbyRow.js';
import Banner from '../components/Banner.js';
import ChipRow from '../components/ChipRow.js';
import DiscoveryBanner from '../components/DiscoveryBanner.js';
import EmptyState from '../components/EmptyState.js';
import LocationError from '../components/LocationError.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import describeError from '../helper/describeError.js';
import useNearbyMembers from '../hooks/useNearbyMembers.js';
import useSession from '../hooks/useSession.js';
import useSharedPosition from '../hooks/useSharedPosition.js';
import useTabReselect from '../hooks/useTabReselect.js';
import { spacing } from '../theme.js';

const DEFAULT_RADIUS_KM = 10;
const RADIUS_OPTIONS = NEARBY_RADII_KM.map((value) => ({ value, label: `${value} km` }));
const LOCATION_REASON =
    'Liftfolk needs your location to find lifters near you. It is rounded to about 1 km, and others only ever see a distance band.';

export default function Nearby() {
    const { user } = useSession();
    const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
    const { position, error, retry, saveError, retrySave } = useSharedPosition({
        isShared: user.discoverable,
    });
    const list = useNearbyMembers(position, radiusKm);
    const widerRadiusKm = NEARBY_RADII_KM.find((value) => value > radiusKm);
    const refresh = () => Promise.all([retry(), list.refresh()]);
    useTabReselect(refresh);

    if (error) return <LocationError error={error} reason={LOCATION_REASON} onRetry={retry} />;

    const banners = (
        <>
            <DiscoveryBanner
                message="Discovery is off, so nobody sees you here."
                style={styles.banner}
            />
            {saveError && (
                <Banner
                    variant="warning"
                    message={`Your location wasn't updated. ${describeError(saveError)}`}
                    actionLabel="Retry"
                    style={styles.banner}
                    onAction={() => retrySave()}
                />
            )}
        </>
    );
    return (
        <>
            <OfflineBanner />
            <ChipRow
                label="Radius"
                options={RADIUS_OPTIONS}
                value={radiusKm}
                onChange={setRadiusKm}
            />
            <PagedList
                key={radiusKm}
                list={list}
                renderItem={({ item, index }) => (
                    <NearbyRow
                        member={item}
                        isFirstInBand={item.band !== list.items[index - 1]?.band}
                    />
                )}
                ListHeaderComponent={banners}
                emptyState={
                    <EmptyState
                        icon={Discover}
                        title={`No one within ${radiusKm} km`}
                        message="Lifters show here once they turn on discovery."
                        actionLabel={widerRadiusKm && `Widen to ${widerRadiusKm} km`}
                        onAction={() => setRadiusKm(widerRadiusKm)}
                    />
                }
                onRefresh={refresh}
            />
        </>
    );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
