/** A labelled calendar date. `value`, `minimumDate` and `maximumDate` are 'YYYY-MM-DD' strings. */
import { Platform } from 'react-native';
import BrowserDateField from './BrowserDateField.js';
import PhoneDateField from './PhoneDateField.js';

// datetimepicker renders nothing in a browser.
const DateField = Platform.OS === 'web' ? BrowserDateField : PhoneDateField;

export default DateField;
