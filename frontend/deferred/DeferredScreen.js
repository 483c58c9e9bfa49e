/** Renders the export of components.js that has the route's name, or the state of its download. */
import QueryState from '../components/QueryState.js';
import Screen from '../components/Screen.js';
import ScreenSpinner from '../components/ScreenSpinner.js';
import useDeferredComponents from './useDeferredComponents.js';

export default function DeferredScreen(screenProps) {
    const query = useDeferredComponents();
    if (!query.data) {
        return (
            <Screen>
                <QueryState query={query} skeleton={<ScreenSpinner />} />
            </Screen>
        );
    }
    const Component = query.data[screenProps.route.name];
    return <Component {...screenProps} />;
}
