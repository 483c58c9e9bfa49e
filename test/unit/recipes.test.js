import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import {
    createOverlay,
    moveOverlay,
    scaleOverlay,
} from '../../frontend/components/1.5_Editor/overlayEdits.js';
import FilteredPhoto from '../../frontend/components/media/FilteredPhoto.js';
import { getFilter, listFilterIds } from '../../frontend/components/media/filters.js';
import MediaSource from '../../frontend/components/media/MediaSource.js';
import { overlayColors } from '../../frontend/theme.js';
import {
    EMPTY_RECIPE,
    recipeSchema,
    TEXT_COLOR_IDS,
} from '../../functions/domain/recipeSchemas.js';

// jest-expo has no native video player.
jest.mock('expo-video', () => ({}));

test.each([
    ['image', 13],
    ['video', 9],
])('an item of kind %s has %i distinct looks, the original included', (kind, expectedCount) => {
    const looks = listFilterIds(kind)
        .map(getFilter)
        .map(({ label, ...look }) => JSON.stringify(look));
    expect(new Set(looks).size).toBe(expectedCount);
});

test('an unknown filter is drawn as the original', () => {
    expect(getFilter('from-a-newer-app')).toBe(getFilter('original'));
});

test('a phone receives the color matrix as 20 numbers', () => {
    render(<FilteredPhoto uri="file:///photo.webp" matrix={getFilter('iron').matrix} />);
    const { values } = screen.UNSAFE_getByType('RNSVGFeColorMatrix').props;
    expect(values).toEqual(Array(20).fill(expect.any(Number)));
});

test('a video draws nothing when no MediaStore gives it a URL', () => {
    render(<MediaSource isActive item={{ kind: 'video', id: 'video', thumbnailId: 'poster' }} />);
    expect(screen.toJSON()).toBeNull();
});

test('the theme has every text color that a recipe can name', () => {
    expect(Object.keys(overlayColors)).toEqual(TEXT_COLOR_IDS);
});

test('any drags and pinches leave a text that the server accepts', () => {
    const delta = fc.double({ min: -3, max: 3, noNaN: true });
    const gestures = fc.array(fc.tuple(delta, delta, fc.double({ min: 0, max: 20, noNaN: true })));
    const property = fc.property(gestures, (steps) => {
        const overlay = steps.reduce(
            (current, [deltaX, deltaY, factor]) =>
                scaleOverlay(moveOverlay(current, deltaX, deltaY), factor),
            createOverlay('New PR', 0),
        );
        expect(recipeSchema.safeParse({ ...EMPTY_RECIPE, texts: [overlay] }).error).toBeUndefined();
    });
    fc.assert(property, { seed: 1 });
});
