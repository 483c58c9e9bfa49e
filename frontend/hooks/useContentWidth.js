/** The width of the app's column: the window on a phone, AppFrame's column in a wide window. */
import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme.js';

export default function useContentWidth() {
    return Math.min(useWindowDimensions().width, sizes.maxContentWidth);
}
