/** A search field's props, and the list that `getQuery(searchedText)` returns once typing pauses. */
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { MAX_SEARCH_LENGTH } from '../../functions/domain/searchTerms.js';
import useIsOnline from './useIsOnline.js';
import usePagedList from './usePagedList.js';

const DEBOUNCE_MS = 150;

export default function useSearch(getQuery) {
    const isOnline = useIsOnline();
    const [text, setText] = useState('');
    const [searchedText] = useDebounce(text.trim(), DEBOUNCE_MS);
    const list = usePagedList({
        ...getQuery(searchedText),
        // Offline, the previous results would stay and pass for the new ones.
        placeholderData: isOnline ? keepPreviousData : undefined,
    });
    const fieldProps = { value: text, maxLength: MAX_SEARCH_LENGTH, onChangeText: setText };
    return { fieldProps, searchedText, list };
}
