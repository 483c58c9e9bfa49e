import { mountApp, pressByName, queryAllByName } from '../../support/phone/mountApp.js';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { difference, uniqBy } from 'es-toolkit/array';
import PaneScreen from '../../../frontend/components/PaneScreen.js';
import createLinking from '../../../frontend/navigation/createLinking.js';
import routesByStage from '../../../frontend/navigation/routesByStage.js';
import routeCases from './routeCases.js';

test.each(routeCases)(
    '/$path shows $expected',
    async ({ path, userId, presses = [], expected }) => {
        await mountApp(path, { userId });
        for (const name of presses) await pressByName(name);
        expect(queryAllByName(expected).length).toBeGreaterThan(0);
    },
);

test('every route has a case in routeCases.js', () => {
    const routes = uniqBy(Object.values(routesByStage).flat(), (route) => route.name);
    const routeNames = routes.flatMap(({ name, screens }) =>
        screens ? Object.keys(screens) : name,
    );
    const coveredNames = routeCases.map(({ routeName, path, stage = 'active' }) => {
        const { config } = createLinking(routesByStage[stage]);
        return routeName ?? findFocusedRoute(getStateFromPath(path, config)).name;
    });
    expect(difference(routeNames, coveredNames)).toEqual([]);
});

test.each(['progress', 'meet'])(
    'every pane of /%s has a case in routeCases.js',
    async (tabPath) => {
        await mountApp(tabPath);
        const { panes } = screen.UNSAFE_getByType(PaneScreen).props;
        const panePaths = panes.map((pane) => `${tabPath}/${pane.value}`);
        expect(
            difference(
                panePaths,
                routeCases.map(({ path }) => path),
            ),
        ).toEqual([]);
    },
);
