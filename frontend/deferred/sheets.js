/** The sheets that open from Home, rendered from components.js. Mount one to open it. */
import QueryState from '../components/QueryState.js';
import Sheet from '../components/Sheet.js';
import useDeferredComponents from './useDeferredComponents.js';

function deferSheet(name) {
    return function DeferredSheet(sheetProps) {
        const query = useDeferredComponents();
        if (!query.data) {
            return (
                <Sheet isOpen title="Loading" onClose={sheetProps.onClose}>
                    <QueryState query={query} />
                </Sheet>
            );
        }
        const Component = query.data[name];
        return <Component {...sheetProps} />;
    };
}

export const CommentsSheet = deferSheet('CommentsSheet');
export const ConfirmEmailSheet = deferSheet('ConfirmEmailSheet');
export const PostOptionsSheet = deferSheet('PostOptionsSheet');
export const SaveSheet = deferSheet('SaveSheet');
export const ShareSheet = deferSheet('ShareSheet');
