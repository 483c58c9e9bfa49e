import { noop } from 'es-toolkit';
import queryClient from '../../backend/cache/queryClient.js';
import updateCachedItem from '../../backend/cache/updateCachedItem.js';
import updateCachedLists from '../../backend/cache/updateCachedLists.js';

jest.useFakeTimers();

const toPage = (ids) => ({ items: ids.map((id) => ({ id })) });
const listCachedIds = (name) => queryClient.getQueryData([name]).pages[0].items.map(({ id }) => id);

function cacheList(name, ids) {
    queryClient.setQueryData([name], { pages: [toPage(ids)], pageParams: [null] });
}

afterEach(() => queryClient.clear());

test('an item is removed from every list that holds it', () => {
    cacheList('home', ['squat', 'bench']);
    cacheList('explore', ['row', 'squat']);

    updateCachedItem('squat', () => null);

    expect(['home', 'explore'].map(listCachedIds)).toEqual([['bench'], ['row']]);
});

test('an update stays while the request that it overtook is restarted', async () => {
    cacheList('home', ['squat', 'bench']);
    const queryFn = jest.fn(() => new Promise(noop));
    queryClient.prefetchInfiniteQuery({ queryKey: ['home'], queryFn, initialPageParam: null });

    await updateCachedLists({ queryKey: ['home'] }, (items) => items.slice(1));

    expect(listCachedIds('home')).toEqual(['bench']);
    expect(queryFn).toHaveBeenCalledTimes(2);
});
