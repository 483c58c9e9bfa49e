/** The error of a whole form, such as a refused or unreachable call. Renders nothing without one. */
import Banner from './Banner.js';

export default function FormError({ message, style }) {
    return message ? <Banner variant="danger" message={message} style={style} /> : null;
}
