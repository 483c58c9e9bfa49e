/** Wraps Skeletons, so that a screen reader announces them once as loading. */
import { View } from 'react-native';

export default function SkeletonGroup(viewProps) {
    return <View accessible role="progressbar" aria-label="Loading" {...viewProps} />;
}
