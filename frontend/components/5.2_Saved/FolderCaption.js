/** A folder's name above its number of posts. */
import { View } from 'react-native';
import formatQuantity from '../../helper/formatQuantity.js';
import AppText from '../AppText.js';

export function describeFolder({ name, postCount }) {
    return `${name}, ${formatQuantity(postCount, 'post')}`;
}

export default function FolderCaption({ folder, style }) {
    return (
        <View style={style}>
            <AppText variant="name" numberOfLines={1}>
                {folder.name}
            </AppText>
            <AppText variant="label">{formatQuantity(folder.postCount, 'post')}</AppText>
        </View>
    );
}
