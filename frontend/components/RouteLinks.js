/** A LinkRow for each of `links`, given as `{ routeName, ...rowProps }`. */
import { useNavigation } from '@react-navigation/native';
import LinkRow from './LinkRow.js';

export default function RouteLinks({ links }) {
    const navigation = useNavigation();
    return links.map(({ routeName, ...rowProps }) => (
        <LinkRow key={routeName} {...rowProps} onPress={() => navigation.navigate(routeName)} />
    ));
}
