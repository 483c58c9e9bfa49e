/**
 * Mirrors `props` into a store within the same commit, for a component inside a portal.
 * The portal itself passes props on late, so a controlled input would lose its caret and keystrokes.
 */
import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

export default function usePropsStore(props) {
    const [store] = useState(() => createStore(() => ({ props })));
    useLayoutEffect(() => {
        store.setState({ props });
    }, [store, props]);
    return store;
}
